import uuid from 'react-native-uuid';
import {
  resolveEntryEdit,
  type EditResult,
  type EntryEdit,
} from '../../domain/sleep/entryEdit';
import {
  findCurrentEntry,
  type EntryChange,
} from '../../domain/sleep/partitions';
import type {EntryOrigin, SleepEntry} from '../../domain/sleep/sleepEntry';
import {
  resolveSleepTap,
  type SleepTap,
  type TapResult,
} from '../../domain/sleep/sleepTap';
import {resolveUndo, type UndoResult} from '../../domain/sleep/undo';
import {selectLatestEntry, selectPartitions} from '../selectors/sleepLog';
import {changeEntry, clearEntries} from '../slices/sleepLogSlice';
import type {AppThunk, RootState} from '../types';
import {loadOrDiscardSlice, loadSlice, saveSlice} from './storage';
import {drainCommands} from './commandQueue';

export type LogUnreadable = {status: 'logUnreadable'};

type LogThunk<Result> = AppThunk<Promise<Result | LogUnreadable>>;

/** Loads the log and applies the queued commands, which are older than any tap in the app. Resolves with whether both worked. */
export function synchronizeLog(): AppThunk<Promise<boolean>> {
  return async dispatch => {
    const isLoaded = await dispatch(loadSlice('sleepLog'));
    const isDrained = await dispatch(drainCommands());
    return isLoaded && isDrained;
  };
}

/** Applies and stores the change that `resolveChange` returns. A failed write shows in the storage status. */
function changeLog<Result extends {status: string; change?: EntryChange}>(
  resolveChange: (state: RootState) => Result,
): LogThunk<Result> {
  return async (dispatch, getState) => {
    if (!(await dispatch(synchronizeLog()))) {
      return {status: 'logUnreadable'};
    }
    const result = resolveChange(getState());
    if (result.change) {
      dispatch(changeEntry(result.change));
      await dispatch(saveSlice('sleepLog'));
    }
    return result;
  };
}

/** Takes the time before the log is awaited, so that a slow read does not move it. */
export function createSleepTap<Origin extends EntryOrigin>(
  type: SleepTap['type'],
  origin: Origin,
) {
  return {id: uuid.v4(), type, origin, issuedAtMs: Date.now()};
}

export function applySleepTap(tap: SleepTap): LogThunk<TapResult> {
  return changeLog(state => resolveSleepTap(tap, selectLatestEntry(state)));
}

export function logSleepTap(type: SleepTap['type']): LogThunk<TapResult> {
  return applySleepTap(createSleepTap(type, 'app'));
}

export function saveEntry(edit: EntryEdit): LogThunk<EditResult> {
  return changeLog(state =>
    resolveEntryEdit(selectPartitions(state), edit, {
      newId: uuid.v4(),
      nowMs: Date.now(),
    }),
  );
}

export function deleteEntry(entry: SleepEntry) {
  return changeLog(state => {
    const before = findCurrentEntry(selectPartitions(state), entry);
    return before
      ? {status: 'changed' as const, change: {before, after: null}}
      : {status: 'ignored' as const};
  });
}

export function undoChange(change: EntryChange): LogThunk<UndoResult> {
  return changeLog(state => resolveUndo(selectPartitions(state), change));
}

/** Also erases a log that cannot be read. Resolves with whether storage is empty now. */
export function eraseAllEntries(): AppThunk<Promise<boolean>> {
  return async dispatch => {
    await dispatch(loadOrDiscardSlice('sleepLog'));
    await dispatch(drainCommands());
    dispatch(clearEntries());
    return dispatch(saveSlice('sleepLog'));
  };
}
