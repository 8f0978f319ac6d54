import {
  findCurrentEntry,
  findEntriesInRange,
  type EntryChange,
  type Partition,
} from './partitions';
import {getTimeRange} from './sleepEntry';

export type UndoResult =
  {status: 'changed'; change: EntryChange} | {status: 'outdated'};

/** Reverses `change`, unless its entry has changed again or another entry has taken its time. */
export function resolveUndo(
  partitions: Partition[],
  {before, after}: EntryChange,
): UndoResult {
  if (after !== null && findCurrentEntry(partitions, after) !== after) {
    return {status: 'outdated'};
  }
  if (before === null) {
    return {status: 'changed', change: {before: after, after: null}};
  }
  if (
    findEntriesInRange(partitions, getTimeRange(before)).some(
      entry => entry !== after,
    )
  ) {
    return {status: 'outdated'};
  }
  return {status: 'changed', change: {before: after, after: before}};
}
