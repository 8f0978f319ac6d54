import {
  createPartition,
  PARTITION_SIZE,
} from '../../src/domain/sleep/partitions';
import type {SleepEntry} from '../../src/domain/sleep/sleepEntry';
import {splitIntoBatches} from '../../src/utils/splitIntoBatches';

/** A time without an offset is local. */
export function toInstant(time: string): string {
  return new Date(time).toISOString();
}

export function createInterval(start: string, end: string | null) {
  return {startAt: toInstant(start), endAt: end && toInstant(end)};
}

export function createEntry(start: string, end: string | null): SleepEntry {
  return {
    id: `entry-${start}`,
    ...createInterval(start, end),
    createdVia: 'app',
    updatedAt: toInstant(start),
  };
}

export function createPartitions(entries: SleepEntry[]) {
  return splitIntoBatches(entries, PARTITION_SIZE).map(createPartition);
}

/** An open entry runs from its start onward, so two open entries overlap too. */
export function findOverlappingEntries(entries: SleepEntry[]): SleepEntry[] {
  const sortedEntries = entries.toSorted((first, second) =>
    first.startAt.localeCompare(second.startAt),
  );
  return sortedEntries.slice(1).filter(({startAt}, index) => {
    const previousEndAt = sortedEntries[index]!.endAt;
    return previousEndAt === null || previousEndAt > startAt;
  });
}
