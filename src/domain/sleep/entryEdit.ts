import {MINUTE_MS} from '../../constants/time';
import {toIsoString} from '../../utils/toIsoString';
import {
  findCurrentEntry,
  findEntriesInRange,
  type EntryChange,
  type Partition,
} from './partitions';
import {getTimeRange, type SleepEntry, type SleepInterval} from './sleepEntry';
import {validateEntry, type EntryError} from './validateEntry';

/** `original` is the entry as the editor opened it, and is absent for a new entry. */
export type EntryEdit = {original?: SleepEntry; interval: SleepInterval};

export type EditResult =
  | {status: 'changed'; change: EntryChange}
  | {status: 'invalid'; error: EntryError};

function getEpochMinute(instant: string): number {
  return Math.floor(Date.parse(instant) / MINUTE_MS);
}

/** A tap stores milliseconds and the editor shows minutes, so a time that looks like a boundary becomes it. */
function snapToBoundary(
  editedAt: string,
  boundaries: (string | null)[],
): string {
  const editedMinute = getEpochMinute(editedAt);
  return (
    boundaries.find(
      boundary =>
        boundary !== null && getEpochMinute(boundary) === editedMinute,
    ) ?? editedAt
  );
}

function findNeighbors(
  partitions: Partition[],
  {original, interval}: EntryEdit,
): SleepEntry[] {
  const {startMs, endMs} = getTimeRange(interval);
  const paddedRange = {startMs: startMs - MINUTE_MS, endMs: endMs + MINUTE_MS};
  return findEntriesInRange(partitions, paddedRange).filter(
    ({id}) => id !== original?.id,
  );
}

export function resolveEntryEdit(
  partitions: Partition[],
  edit: EntryEdit,
  {newId, nowMs}: {newId: string; nowMs: number},
): EditResult {
  const {original, interval} = edit;
  const before = (original && findCurrentEntry(partitions, original)) ?? null;
  const neighbors = findNeighbors(partitions, edit);

  // An unchanged field takes the log's value, which keeps an Awake that arrived while the editor was open.
  const startAt =
    before && interval.startAt === original?.startAt
      ? before.startAt
      : snapToBoundary(
          interval.startAt,
          neighbors.map(neighbor => neighbor.endAt).reverse(),
        );
  const endAt =
    before && interval.endAt === original?.endAt
      ? before.endAt
      : interval.endAt &&
        snapToBoundary(
          interval.endAt,
          neighbors.map(neighbor => neighbor.startAt),
        );

  const after: SleepEntry = {
    id: newId,
    createdVia: 'app',
    ...before,
    startAt,
    endAt,
    updatedAt: toIsoString(nowMs),
  };
  const error = validateEntry(after, neighbors, nowMs);
  return error
    ? {status: 'invalid', error}
    : {status: 'changed', change: {before, after}};
}
