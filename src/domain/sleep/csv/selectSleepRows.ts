import {getActivityKind, isAwakeStage} from './activities';
import {forEachInBatches, type OnBatchEnd} from './batches';
import {validateSingleChild, type ChildLabels} from './children';
import {hasIntervalColumns, NO_COLUMN} from './columns';
import {
  createFailure,
  type ImportFailure,
  type SkippedRow,
} from './importResult';
import {getCell} from './rows';
import type {TableRow} from './tables';
import {memoizeByText} from './text';
import {
  hasTime,
  is24HourClock,
  parseOffsetMs,
  parseTimestamp,
  type Timestamp,
} from './timestamps';

export type SleepRow = {row: TableRow; start: Timestamp; end: Timestamp};

type Selection = {
  sleepRows: SleepRow[];
  skippedRows: SkippedRow[];
  ignoredRowCount: number;
  /** The distinct dates of all rows. Those of other activities also show the date order. */
  dateTexts: string[];
  has24HourClock: boolean;
};

function readTimestamp(
  row: TableRow,
  timeIndex: number,
  dateIndex: number,
): Timestamp {
  const {isUtc, columns} = row.table;
  return parseTimestamp(
    getCell(row, timeIndex),
    dateIndex === timeIndex ? '' : getCell(row, dateIndex),
    isUtc ? 0 : parseOffsetMs(getCell(row, columns.timeZone)),
  );
}

/** Separates the sleep rows from other activities, and requires them to be of one child. */
export async function selectSleepRows(
  rows: readonly TableRow[],
  onBatchEnd: OnBatchEnd,
): Promise<Selection | ImportFailure> {
  const getKind = memoizeByText(getActivityKind);
  const isAwake = memoizeByText(isAwakeStage);
  const sleepRows: SleepRow[] = [];
  const skippedRows: SkippedRow[] = [];
  const dateTexts = new Set<string>();
  const cycleCounts = {h12: 0, h24: 0, unknown: 0};
  const childLabels: ChildLabels = {
    names: new Set(),
    ids: new Set(),
    titles: new Set(),
  };

  function isSleep(row: TableRow): boolean {
    const {columns, hasSleepStart, otherActivityHeading} = row.table;
    if (!hasIntervalColumns(columns) || isAwake(getCell(row, columns.stage))) {
      return false;
    }
    if (columns.activity === NO_COLUMN) {
      return otherActivityHeading === undefined;
    }
    const kind = getKind(getCell(row, columns.activity));
    return kind === 'sleep' || (kind === 'unknown' && hasSleepStart);
  }

  function recordFormat(timestamp: Timestamp) {
    if (timestamp.kind === 'clock') {
      dateTexts.add(timestamp.dateText);
      cycleCounts[timestamp.hourCycle] += 1;
    }
  }

  await forEachInBatches(
    rows,
    row => {
      const {columns} = row.table;
      const start = readTimestamp(row, columns.start, columns.startDate);
      const end = readTimestamp(row, columns.end, columns.endDate);
      recordFormat(start);
      recordFormat(end);

      if (isSleep(row)) {
        sleepRows.push({row, start, end});
        // A row without a start, such as a total, names no child.
        if (hasTime(start)) {
          childLabels.names.add(getCell(row, columns.child));
          childLabels.ids.add(getCell(row, columns.childId));
          childLabels.titles.add(row.title);
        }
      } else if (
        columns.activity !== NO_COLUMN &&
        getCell(row, columns.activity) === ''
      ) {
        skippedRows.push({
          lineNumber: row.lineNumber,
          reason: {code: 'missingValue', field: 'activity'},
        });
      }
    },
    onBatchEnd,
  );

  const childError = validateSingleChild(childLabels);
  if (childError) {
    return createFailure(childError);
  }
  return {
    sleepRows,
    skippedRows,
    ignoredRowCount: rows.length - sleepRows.length - skippedRows.length,
    dateTexts: [...dateTexts],
    has24HourClock: is24HourClock(cycleCounts),
  };
}
