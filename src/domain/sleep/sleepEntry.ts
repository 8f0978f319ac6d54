import {DAY_MS} from '../../constants/time';

export const MAX_SLEEP_MS = DAY_MS;

export const ENTRY_ORIGINS = ['app', 'widget', 'live', 'watch'] as const;

export type EntryOrigin = (typeof ENTRY_ORIGINS)[number];

/** Both times are UTC instants in `Date.toISOString()` format. `endAt` is null while the sleep is in progress. */
export type SleepInterval = {startAt: string; endAt: string | null};

export type SleepEntry = SleepInterval & {
  id: string;
  createdVia: EntryOrigin;
  updatedAt: string;
};

/** A half-open range of epoch milliseconds. */
export type TimeRange = {startMs: number; endMs: number};

/** Returns the range that `interval` occupies. An open interval has no upper bound. */
export function getTimeRange({startAt, endAt}: SleepInterval): TimeRange {
  return {
    startMs: Date.parse(startAt),
    endMs: endAt === null ? Infinity : Date.parse(endAt),
  };
}

export function areRangesOverlapping(
  first: TimeRange,
  second: TimeRange,
): boolean {
  return first.startMs < second.endMs && second.startMs < first.endMs;
}
