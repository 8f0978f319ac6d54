import {toIsoString} from '../../../utils/toIsoString';
import type {SleepInterval} from '../sleepEntry';
import {validateEntry} from '../validateEntry';
import {forEachInBatches, sortInBatches, type OnBatchEnd} from './batches';
import type {SkippedRow, SkipReason} from './importResult';
import type {RowRange} from './readRanges';
import {
  compareRanges,
  findFirstEndingAfter,
  type IntervalRange,
} from './sortedRanges';

/** Open rows come last, so that one cannot cause a finished row to be skipped. */
function compareRows(first: RowRange, second: RowRange): number {
  const isFirstOpen = first.endMs === Infinity;
  if (isFirstOpen === (second.endMs === Infinity)) {
    return compareRanges(first, second);
  }
  return isFirstOpen ? 1 : -1;
}

/**
 * Validates each row against its two neighbours: the last accepted row, and the
 * first of `existingRanges` (sorted by start) that ends after the row starts.
 */
export async function validateRanges(
  ranges: readonly RowRange[],
  {
    existingRanges,
    nowMs,
  }: {existingRanges: readonly IntervalRange[]; nowMs: number},
  onBatchEnd: OnBatchEnd,
): Promise<{intervals: SleepInterval[]; skippedRows: SkippedRow[]}> {
  const intervals: SleepInterval[] = [];
  const skippedRows: SkippedRow[] = [];

  await forEachInBatches(
    await sortInBatches(ranges, compareRows, () => onBatchEnd(0)),
    ({lineNumber, startMs, endMs}) => {
      const interval = {
        startAt: toIsoString(startMs),
        endAt: endMs === Infinity ? null : toIsoString(endMs),
      };
      const existing = findFirstEndingAfter(existingRanges, startMs);
      const neighbours = [existing?.interval, intervals.at(-1)].filter(
        neighbour => neighbour !== undefined,
      );
      const reason: SkipReason | null =
        existing?.startMs === startMs && existing.endMs === endMs
          ? {code: 'duplicate'}
          : validateEntry(interval, neighbours, nowMs);

      if (reason) {
        skippedRows.push({lineNumber, reason});
      } else {
        intervals.push(interval);
      }
    },
    onBatchEnd,
  );
  return {intervals, skippedRows};
}
