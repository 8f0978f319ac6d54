import {toIsoString} from '../../utils/toIsoString';
import {
  areRangesOverlapping,
  getTimeRange,
  type SleepEntry,
  type TimeRange,
} from './sleepEntry';

/** About 36 kB of JSON, which bounds what one tap reads and writes. */
export const PARTITION_SIZE = 200;

/** A run of entries in insertion order. `range` covers them all, so a query can skip the partition. */
export type Partition = {entries: SleepEntry[]; range: TimeRange};

/** Adds an entry (`before` is null), removes one (`after` is null) or replaces one. */
export type EntryChange =
  | {before: null; after: SleepEntry}
  | {before: SleepEntry; after: SleepEntry | null};

/** The result is frozen, so that Immer does not traverse its entries. */
export function createPartition(entries: SleepEntry[]): Partition {
  const ranges = entries.map(getTimeRange);
  return Object.freeze({
    entries,
    range: {
      startMs: Math.min(...ranges.map(range => range.startMs)),
      endMs: Math.max(...ranges.map(range => range.endMs)),
    },
  });
}

/** Returns the entries that overlap `range`, earliest first. */
export function findEntriesInRange(
  partitions: Partition[],
  range: TimeRange,
): SleepEntry[] {
  return partitions
    .filter(partition => areRangesOverlapping(partition.range, range))
    .flatMap(partition => partition.entries)
    .filter(entry => areRangesOverlapping(getTimeRange(entry), range))
    .sort(
      (first, second) => Date.parse(first.startAt) - Date.parse(second.startAt),
    );
}

/** Returns the open entry, or else the one that ended last. */
export function findLatestEntry(
  partitions: Partition[],
): SleepEntry | undefined {
  const endMs = Math.max(...partitions.map(({range}) => range.endMs));
  const endAt = Number.isFinite(endMs) ? toIsoString(endMs) : null;
  return partitions
    .find(({range}) => range.endMs === endMs)
    ?.entries.find(entry => entry.endAt === endAt);
}

function findPartition(partitions: Partition[], {id, startAt}: SleepEntry) {
  const startMs = Date.parse(startAt);
  return partitions.find(
    ({range, entries}) =>
      range.startMs <= startMs &&
      startMs < range.endMs &&
      entries.some(entry => entry.id === id),
  );
}

/** Returns the log's current version of `entry`, which a widget may have closed since it was read. */
export function findCurrentEntry(
  partitions: Partition[],
  entry: SleepEntry,
): SleepEntry | undefined {
  return findPartition(partitions, entry)?.entries.find(
    ({id}) => id === entry.id,
  );
}

function appendEntry(partitions: Partition[], entry: SleepEntry): Partition[] {
  const lastEntries = partitions.at(-1)?.entries;
  return lastEntries && lastEntries.length < PARTITION_SIZE
    ? [...partitions.slice(0, -1), createPartition([...lastEntries, entry])]
    : [...partitions, createPartition([entry])];
}

/** Replaces one partition and keeps the identity of the others. */
export function applyEntryChange(
  partitions: Partition[],
  {before, after}: EntryChange,
): Partition[] {
  if (before === null) {
    return appendEntry(partitions, after);
  }
  const changedPartition = findPartition(partitions, before);
  return partitions.map(partition => {
    if (partition !== changedPartition) {
      return partition;
    }
    const otherEntries = partition.entries.filter(({id}) => id !== before.id);
    return createPartition(after ? [...otherEntries, after] : otherEntries);
  });
}

export function listEntries(partitions: Partition[]): SleepEntry[] {
  return partitions.flatMap(partition => partition.entries);
}
