import {sumValues} from '../../utils/sumValues';
import {getDurationMs, type SleepDay} from './week';

/** A figure is null when the entries do not determine it. */
export type WeekSummary = {
  dailyAverageMs: number | null;
  longestStretchMs: number | null;
  /** The daily average minus that of the week before. */
  averageChangeMs: number | null;
};

function getDailyAverageMs(days: SleepDay[], nowMs: number): number | null {
  const totals = days
    .filter(day => day.range.endMs <= nowMs && day.entries.length > 0)
    .map(day => day.totalMs);
  return totals.length === 0 ? null : sumValues(totals) / totals.length;
}

/** Compares whole sleeps that have ended. One that spans two weeks counts for both. */
function getLongestStretchMs(days: SleepDay[]): number | null {
  const durations = days
    .flatMap(day => day.entries)
    .filter(({entry}) => entry.endAt !== null)
    .map(({countedRange}) => getDurationMs(countedRange));
  return durations.length === 0 ? null : Math.max(...durations);
}

export function summarizeWeek(
  days: SleepDay[],
  previousDays: SleepDay[],
  nowMs: number,
): WeekSummary {
  const dailyAverageMs = getDailyAverageMs(days, nowMs);
  const previousAverageMs = getDailyAverageMs(previousDays, nowMs);
  return {
    dailyAverageMs,
    longestStretchMs: getLongestStretchMs(days),
    averageChangeMs:
      dailyAverageMs === null || previousAverageMs === null
        ? null
        : dailyAverageMs - previousAverageMs,
  };
}
