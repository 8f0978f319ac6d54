import {addDays} from 'date-fns/addDays';

import type {TimeRange} from '../sleepEntry';
import {forEachInBatches, type OnBatchEnd} from './batches';
import {parseDate, type FieldOrder} from './dates';
import {parseDurationMs} from './durations';
import type {SkippedRow, SkipReason} from './importResult';
import {getCell} from './rows';
import type {SleepRow} from './selectSleepRows';
import type {TableRow} from './tables';
import {memoizeByText} from './text';
import {getInstantMs, type Timestamp} from './timestamps';

const TIME_FIELDS = ['start', 'end'] as const;

export type RowRange = TimeRange & {lineNumber: number};

type ReadOptions = {
  dateOrder: FieldOrder;
  has24HourClock: boolean;
  nowMs: number;
};

type GetDate = (dateText: string) => Date | null;

/** Returns NaN unless `timestamp` identifies an instant. */
function resolveTimeMs(timestamp: Timestamp, getDate: GetDate): number {
  if (timestamp.kind === 'clock') {
    const date = getDate(timestamp.dateText);
    return date ? getInstantMs(date, timestamp) : NaN;
  }
  return timestamp.kind === 'unix' ? timestamp.timeMs : NaN;
}

/** An end without a date is on the start's day, or on the next if its clock reading is earlier. */
function resolveEndMs({start, end}: SleepRow, getDate: GetDate): number {
  if (start.kind === 'clock' && end.kind === 'clock' && end.dateText === '') {
    const startDate = getDate(start.dateText);
    const dayCount = end.clockMs < start.clockMs ? 1 : 0;
    return startDate ? getInstantMs(addDays(startDate, dayCount), end) : NaN;
  }
  return resolveTimeMs(end, getDate);
}

function describeUnreadableTime(
  row: TableRow,
  field: 'start' | 'end',
): SkipReason {
  const {columns} = row.table;
  const indexes = new Set([columns[`${field}Date`], columns[field]]);
  const value = Array.from(indexes, index => getCell(row, index)).join(' ');
  return {code: 'unreadableValue', field, value: value.trim()};
}

/** A person who types a time into its own cell may omit PM. A full timestamp has the 24 h clock. */
function findMissingMeridiem(sleepRow: SleepRow): SkipReason | undefined {
  const field = TIME_FIELDS.find(name => {
    const time = sleepRow[name];
    return (
      time.kind === 'clock' && time.isTimeOnly && time.hourCycle === 'unknown'
    );
  });
  return field && {code: 'missingMeridiem', field};
}

function readRange(
  sleepRow: SleepRow,
  getDate: GetDate,
): RowRange | SkipReason {
  const {row, start, end} = sleepRow;
  const {lineNumber, table} = row;
  if (start.kind === 'empty') {
    return {code: 'missingValue', field: 'start'};
  }
  const startMs = resolveTimeMs(start, getDate);
  if (Number.isNaN(startMs)) {
    return describeUnreadableTime(row, 'start');
  }

  if (end.kind !== 'empty') {
    const endMs = resolveEndMs(sleepRow, getDate);
    return Number.isNaN(endMs)
      ? describeUnreadableTime(row, 'end')
      : {lineNumber, startMs, endMs};
  }

  const duration = getCell(row, table.columns.duration);
  if (duration === '') {
    return {lineNumber, startMs, endMs: Infinity};
  }
  // Date also turns a sum beyond its range into NaN.
  const endMs = new Date(
    startMs + parseDurationMs(duration, table.durationUnit),
  ).getTime();
  return Number.isNaN(endMs)
    ? {code: 'unreadableValue', field: 'duration', value: duration}
    : {lineNumber, startMs, endMs};
}

/** Converts each sleep row to instants, or to the reason why it has none. */
export async function readRanges(
  sleepRows: readonly SleepRow[],
  {dateOrder, has24HourClock, nowMs}: ReadOptions,
  onBatchEnd: OnBatchEnd,
): Promise<{ranges: RowRange[]; skippedRows: SkippedRow[]}> {
  const getDate = memoizeByText(text => parseDate(text, dateOrder, nowMs));
  const ranges: RowRange[] = [];
  const skippedRows: SkippedRow[] = [];
  await forEachInBatches(
    sleepRows,
    sleepRow => {
      const ambiguity = has24HourClock
        ? undefined
        : findMissingMeridiem(sleepRow);
      const result = ambiguity ?? readRange(sleepRow, getDate);
      if ('code' in result) {
        skippedRows.push({lineNumber: sleepRow.row.lineNumber, reason: result});
      } else {
        ranges.push(result);
      }
    },
    onBatchEnd,
  );
  return {ranges, skippedRows};
}
