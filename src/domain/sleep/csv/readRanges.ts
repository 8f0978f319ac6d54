import {addDays} from 'date-fns/addDays';

import {HOUR_MS} from '../../../constants/time';
import type {TimeRange} from '../sleepEntry';
import {forEachInBatches, type OnBatchEnd} from './batches';
import {NO_COLUMN} from './columns';
import {parseDate, type FieldOrder} from './dates';
import {parseDurationMs} from './durations';
import type {SkippedRow, SkipReason} from './importResult';
import {getCell} from './rows';
import type {SleepRow} from './selectSleepRows';
import type {TableRow} from './tables';
import {memoizeByText} from './text';
import {getInstantMs, type GetZoneOffsetMs, type Timestamp} from './timestamps';
import {createZoneOffsetGetter} from './timeZones';

const TIME_FIELDS = ['start', 'end'] as const;
const BEDTIME_CUTOFF_MS = 5 * HOUR_MS;
const LOCAL_ZONE = /^(local( time)?)?$/i;

export type RowRange = TimeRange & {lineNumber: number};

type ReadOptions = {
  dateOrder: FieldOrder;
  has24HourClock: boolean;
  nowMs: number;
};

type GetDate = (dateText: string) => Date | null;

/** Without `getZoneOffsetMs`, a time that has no offset is local. */
type Calendar = {getDate: GetDate; getZoneOffsetMs?: GetZoneOffsetMs};

/** Returns NaN unless `timestamp` identifies an instant. */
function resolveTimeMs(
  timestamp: Timestamp,
  {getDate, getZoneOffsetMs}: Calendar,
): number {
  if (timestamp.kind === 'clock') {
    const date = getDate(timestamp.dateText);
    return date ? getInstantMs(date, timestamp, getZoneOffsetMs) : NaN;
  }
  return timestamp.kind === 'unix' ? timestamp.timeMs : NaN;
}

/** An end without a date is on the start's day, or on the next if its clock reading is earlier. */
function resolveEndMs({start, end}: SleepRow, calendar: Calendar): number {
  if (start.kind === 'clock' && end.kind === 'clock' && end.dateText === '') {
    const startDate = calendar.getDate(start.dateText);
    const dayCount = end.clockMs < start.clockMs ? 1 : 0;
    return startDate
      ? getInstantMs(
          addDays(startDate, dayCount),
          end,
          calendar.getZoneOffsetMs,
        )
      : NaN;
  }
  return resolveTimeMs(end, calendar);
}

/** Returns the row's time zone cell if one of its times depends on it, and otherwise an empty string. */
function getZoneName({row, start, end}: SleepRow): string {
  const zoneName = getCell(row, row.table.columns.timeZone);
  const isNeeded =
    !LOCAL_ZONE.test(zoneName) &&
    [start, end].some(time => time.kind === 'clock' && time.offsetMs === null);
  return isNeeded ? zoneName : '';
}

function isBedtimeAfterMidnight({row, start}: SleepRow): boolean {
  const {hasBedtimeColumn, columns} = row.table;
  return (
    hasBedtimeColumn &&
    columns.endDate === NO_COLUMN &&
    start.kind === 'clock' &&
    start.isTimeOnly &&
    start.clockMs < BEDTIME_CUTOFF_MS
  );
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
  calendar: Calendar,
): RowRange | SkipReason {
  const {row, start, end} = sleepRow;
  const {lineNumber, table} = row;
  if (start.kind === 'empty') {
    return {code: 'missingValue', field: 'start'};
  }
  if (isBedtimeAfterMidnight(sleepRow)) {
    return {code: 'ambiguousBedtimeDate'};
  }
  const startMs = resolveTimeMs(start, calendar);
  if (Number.isNaN(startMs)) {
    return describeUnreadableTime(row, 'start');
  }

  if (end.kind !== 'empty') {
    const endMs = resolveEndMs(sleepRow, calendar);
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
  const findZoneOffsetGetter = memoizeByText(createZoneOffsetGetter);
  const ranges: RowRange[] = [];
  const skippedRows: SkippedRow[] = [];

  function readRangeInZone(sleepRow: SleepRow): RowRange | SkipReason {
    const zoneName = getZoneName(sleepRow);
    if (zoneName === '') {
      return readRange(sleepRow, {getDate});
    }
    const getZoneOffsetMs = findZoneOffsetGetter(zoneName);
    return getZoneOffsetMs
      ? readRange(sleepRow, {getDate, getZoneOffsetMs})
      : {code: 'unknownTimeZone', value: zoneName};
  }

  await forEachInBatches(
    sleepRows,
    sleepRow => {
      const ambiguity = has24HourClock
        ? undefined
        : findMissingMeridiem(sleepRow);
      const result = ambiguity ?? readRangeInZone(sleepRow);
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
