import {
  createSlice,
  freeze,
  original,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {
  applyEntryChange,
  type EntryChange,
  type Partition,
} from '../../domain/sleep/partitions';
import {
  EMPTY_SLEEP_LOG,
  type RejectedTap,
  type SleepLog,
} from '../../domain/sleep/sleepLog';
import type {TapResult} from '../../domain/sleep/sleepTap';

type CommandRecord = {result: TapResult; appliedCommandIds: string[]};

/** `original` and `freeze` keep Immer from visiting every partition. */
function applyChange(state: SleepLog, change: EntryChange) {
  state.partitions = freeze(
    applyEntryChange(original(state).partitions, change),
  );
}

export const sleepLogSlice = createSlice({
  name: 'sleepLog',
  initialState: EMPTY_SLEEP_LOG,
  reducers: {
    changeEntry(state, {payload}: PayloadAction<EntryChange>) {
      applyChange(state, payload);
    },
    appendPartitions(state, {payload}: PayloadAction<Partition[]>) {
      state.partitions.push(...payload);
    },
    clearEntries(state) {
      state.partitions = [];
      state.rejectedTap = null;
    },
    /** One action, so that the result and the command's id reach storage in one write. */
    recordSleepCommand(
      state,
      {payload: {result, appliedCommandIds}}: PayloadAction<CommandRecord>,
    ) {
      state.appliedCommandIds = appliedCommandIds;
      if (result.status === 'changed') {
        applyChange(state, result.change);
      } else if (result.status === 'rejected') {
        state.rejectedTap = result.rejectedTap;
      }
    },
    setRejectedTap(state, {payload}: PayloadAction<RejectedTap | null>) {
      state.rejectedTap = payload;
    },
  },
});

export const {
  appendPartitions,
  changeEntry,
  clearEntries,
  recordSleepCommand,
  setRejectedTap,
} = sleepLogSlice.actions;
