import {NO_COLUMN} from './columns';
import {isBareNumber} from './durations';
import type {ImportError} from './importResult';
import {getCell} from './rows';
import type {TableRow} from './tables';
import {normalizeName} from './text';

/** Returns the reason why the file's first sleep table cannot be read, or null. */
export function validateTables(rows: readonly TableRow[]): ImportError | null {
  const table = rows.find(row => !row.table.otherActivityHeading)?.table;
  if (!table) {
    const heading = rows[0]?.table.otherActivityHeading;
    return heading ? {code: 'notSleepLog', heading} : {code: 'emptyFile'};
  }

  const {header, columns, durationUnit} = table;
  const startName = getCell(header, columns.start);
  const lastStartIndex = header.cells
    .map(normalizeName)
    .lastIndexOf(normalizeName(startName));
  if (lastStartIndex !== columns.start) {
    return {code: 'duplicateColumn', columnName: startName};
  }

  if (columns.end === NO_COLUMN && !durationUnit) {
    const durationRow = rows.find(
      row => row.table === table && getCell(row, columns.duration) !== '',
    );
    if (durationRow && isBareNumber(getCell(durationRow, columns.duration))) {
      const columnName = getCell(header, columns.duration);
      return {code: 'unknownDurationUnit', columnName};
    }
  }
  return null;
}
