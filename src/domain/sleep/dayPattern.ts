import type {SleepDay} from './week';

const MINUTES_PER_DAY = 24 * 60;

/** A sleep's position on a 24 h axis, where 0 and 1 are midnight. */
export type PatternSegment = {
  entryId: string;
  startRatio: number;
  endRatio: number;
};

function getWallClockRatio(timeMs: number): number {
  const date = new Date(timeMs);
  return (date.getHours() * 60 + date.getMinutes()) / MINUTES_PER_DAY;
}

/** Positions follow the wall clock, so that a day of 23 or 25 h lines up with the others. */
export function getPatternSegments(day: SleepDay): PatternSegment[] {
  return day.entries.map(({entry, rangeInDay: {startMs, endMs}}) => {
    const startRatio = getWallClockRatio(startMs);
    const endRatio = endMs === day.range.endMs ? 1 : getWallClockRatio(endMs);
    return {
      entryId: entry.id,
      startRatio,
      endRatio: Math.max(startRatio, endRatio),
    };
  });
}
