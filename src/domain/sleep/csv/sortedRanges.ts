import {getTimeRange, type SleepInterval, type TimeRange} from '../sleepEntry';
import {forEachInBatches, sortInBatches, type OnBatchEnd} from './batches';

export type IntervalRange = TimeRange & {interval: SleepInterval};

/** Orders by start, then end. */
export function compareRanges(first: TimeRange, second: TimeRange): number {
  // The end difference of two open ranges is NaN.
  return first.startMs - second.startMs || first.endMs - second.endMs || 0;
}

export async function getSortedRanges(
  intervals: readonly SleepInterval[],
  onBatchEnd: OnBatchEnd,
): Promise<IntervalRange[]> {
  const ranges: IntervalRange[] = [];
  await forEachInBatches(
    intervals,
    interval => {
      const {startMs, endMs} = getTimeRange(interval);
      ranges.push({startMs, endMs, interval});
    },
    onBatchEnd,
  );
  return sortInBatches(ranges, compareRanges, () => onBatchEnd(1));
}

/** A binary search. `sortedRanges` must not overlap, so that their ends are sorted too. */
export function findFirstEndingAfter(
  sortedRanges: readonly IntervalRange[],
  timeMs: number,
): IntervalRange | undefined {
  let lowIndex = 0;
  let highIndex = sortedRanges.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if ((sortedRanges[middleIndex]?.endMs ?? Infinity) > timeMs) {
      highIndex = middleIndex;
    } else {
      lowIndex = middleIndex + 1;
    }
  }
  return sortedRanges[lowIndex];
}
