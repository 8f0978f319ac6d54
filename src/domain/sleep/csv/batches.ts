import {splitIntoBatches} from '../../../utils/splitIntoBatches';

const BATCH_SIZE = 500;
const SORT_BATCH_SIZE = 2500;

/** Awaited between batches, with the completed ratio of the current stage. */
export type OnBatchEnd = (ratio: number) => Promise<void>;

export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

export async function forEachInBatches<Item>(
  items: readonly Item[],
  visitItem: (item: Item, index: number) => void,
  onBatchEnd: OnBatchEnd,
): Promise<void> {
  let visitedCount = 0;
  for (const batch of splitIntoBatches(items, BATCH_SIZE)) {
    for (const item of batch) {
      visitItem(item, visitedCount);
      visitedCount += 1;
    }
    await onBatchEnd(visitedCount / items.length);
  }
}

type Compare<Item> = (first: Item, second: Item) => number;

function mergeSorted<Item>(
  left: Item[],
  right: Item[],
  compare: Compare<Item>,
): Item[] {
  const merged: Item[] = [];
  let rightIndex = 0;
  for (const leftItem of left) {
    let rightItem = right[rightIndex];
    while (rightItem !== undefined && compare(rightItem, leftItem) < 0) {
      merged.push(rightItem);
      rightIndex += 1;
      rightItem = right[rightIndex];
    }
    merged.push(leftItem);
  }
  return merged.concat(right.slice(rightIndex));
}

/** A stable merge sort. One `Array.sort` of a long log would block the thread. */
export async function sortInBatches<Item>(
  items: readonly Item[],
  compare: Compare<Item>,
  yieldControl: () => Promise<void>,
): Promise<Item[]> {
  if (items.length <= SORT_BATCH_SIZE) {
    return [...items].sort(compare);
  }
  const middleIndex = Math.floor(items.length / 2);
  const left = await sortInBatches(
    items.slice(0, middleIndex),
    compare,
    yieldControl,
  );
  await yieldControl();
  const right = await sortInBatches(
    items.slice(middleIndex),
    compare,
    yieldControl,
  );
  await yieldControl();
  return mergeSorted(left, right, compare);
}
