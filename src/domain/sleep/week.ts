import {addDays} from 'date-fns/addDays';
import {startOfDay} from 'date-fns/startOfDay';
import {startOfISOWeek} from 'date-fns/startOfISOWeek';
import {clamp} from '../../utils/clamp';
import {sumValues} from '../../utils/sumValues';
import {findEntriesInRange, type Partition} from './partitions';
import {
  areRangesOverlapping,
  getTimeRange,
  MAX_SLEEP_MS,
  type SleepEntry,
  type TimeRange,
} from './sleepEntry';

export const DAYS_PER_WEEK = 7;

export type CountedEntry = {entry: SleepEntry; countedRange: TimeRange};

export type SleepDay = {
  /** From local midnight to local midnight, which is not always 24 h. */
  range: TimeRange;
  /** `rangeInDay` is the part of `countedRange` that falls on this day. */
  entries: (CountedEntry & {rangeInDay: TimeRange})[];
  totalMs: number;
};

export function getDurationMs({startMs, endMs}: TimeRange): number {
  return endMs - startMs;
}

/** Returns the start of the local day that is `dayOffset` days after the one containing `timeMs`. */
export function getDayStartMs(timeMs: number, dayOffset = 0): number {
  return startOfDay(addDays(startOfDay(timeMs), dayOffset)).getTime();
}

/** An open entry counts up to `nowMs`, for at most 24 h. It lasts at least 1 ms, so that it is always listed. */
function getCountedRange(entry: SleepEntry, nowMs: number): TimeRange {
  const {startMs, endMs} = getTimeRange(entry);
  return {
    startMs,
    endMs:
      entry.endAt === null
        ? clamp(nowMs, startMs + 1, startMs + MAX_SLEEP_MS)
        : endMs,
  };
}

function createSleepDay(
  range: TimeRange,
  weekEntries: CountedEntry[],
): SleepDay {
  const entries = weekEntries
    .filter(({countedRange}) => areRangesOverlapping(countedRange, range))
    .map(({entry, countedRange}) => ({
      entry,
      countedRange,
      rangeInDay: {
        startMs: Math.max(countedRange.startMs, range.startMs),
        endMs: Math.min(countedRange.endMs, range.endMs),
      },
    }));
  const totalMs = sumValues(
    entries.map(({rangeInDay}) => getDurationMs(rangeInDay)),
  );
  return {range, entries, totalMs};
}

export function getWeekRange(timeMs: number): TimeRange {
  const startMs = startOfISOWeek(timeMs).getTime();
  return {startMs, endMs: getDayStartMs(startMs, DAYS_PER_WEEK)};
}

/** Returns Monday to Sunday of the week that contains `timeMs`. */
export function getSleepWeek(
  partitions: Partition[],
  timeMs: number,
  nowMs: number,
): SleepDay[] {
  const weekRange = getWeekRange(timeMs);
  const weekEntries = findEntriesInRange(partitions, weekRange).map(entry => ({
    entry,
    countedRange: getCountedRange(entry, nowMs),
  }));
  return Array.from({length: DAYS_PER_WEEK}, (_, dayIndex) =>
    createSleepDay(
      {
        startMs: getDayStartMs(weekRange.startMs, dayIndex),
        endMs: getDayStartMs(weekRange.startMs, dayIndex + 1),
      },
      weekEntries,
    ),
  );
}

/** Returns the start of the most recent day that has entries, or of today when there is none before it. */
export function getOpeningDayMs(
  latestEntry: SleepEntry | undefined,
  nowMs: number,
): number {
  const lastSleepMs = latestEntry
    ? getCountedRange(latestEntry, nowMs).endMs - 1
    : nowMs;
  return getDayStartMs(Math.min(lastSleepMs, nowMs));
}
