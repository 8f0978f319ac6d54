import {NO_COLUMN} from './columns';
import {isBareNumber} from './durations';
import type {ImportError} from './importResult';
import {getCell} from './rows';
import type {TableRow} from './tables';
import {hasTime, parseTimestamp} from './timestamps';

const CHECKED_ROW_COUNT = 500;

/** Whether the only start is a date column, and it has no time of day. */
function hasDateOnly(row: TableRow): boolean {
  const {start, startDate} = row.table.columns;
  return start === startDate && !hasTime(parseTimestamp(getCell(row, start)));
}

/** In `Date, Wake time, Bedtime`, the wake time ends the sleep of the row above. */
function hasEndBeforeStartColumn(row: TableRow): boolean {
  const {start, end, endDate} = row.table.columns;
  const endTime = parseTimestamp(getCell(row, end));
  return (
    end < start &&
    endDate === NO_COLUMN &&
    endTime.kind === 'clock' &&
    endTime.isTimeOnly
  );
}

/** Returns the reason why the file's sleep tables cannot be read, or null. */
export function validateTables(
  allRows: readonly TableRow[],
): ImportError | null {
  const rows = allRows.filter(row => !row.table.otherActivityHeading);
  const table = rows[0]?.table;
  if (!table) {
    const heading = allRows[0]?.table.otherActivityHeading;
    return heading ? {code: 'notSleepLog', heading} : {code: 'noRows'};
  }

  const {header, columns, durationUnit} = table;
  const extraSleepColumn = rows.find(row => row.table.extraSleepColumn)?.table
    .extraSleepColumn;
  if (extraSleepColumn) {
    return {code: 'multipleSleepsPerRow', columnName: extraSleepColumn};
  }
  const firstRows = rows.slice(0, CHECKED_ROW_COUNT);
  if (firstRows.some(hasEndBeforeStartColumn)) {
    return {
      code: 'multipleSleepsPerRow',
      columnName: getCell(header, columns.end),
    };
  }
  if (firstRows.every(hasDateOnly)) {
    return {code: 'noStartColumn'};
  }

  const duration = firstRows
    .map(row => getCell(row, columns.duration))
    .find(Boolean);
  if (
    columns.end === NO_COLUMN &&
    !durationUnit &&
    isBareNumber(duration ?? '')
  ) {
    return {
      code: 'unknownDurationUnit',
      columnName: getCell(header, columns.duration),
    };
  }
  return null;
}
