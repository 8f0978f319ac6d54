import {createSelector} from '@reduxjs/toolkit';
import {findCurrentEntry, findLatestEntry} from '../../domain/sleep/partitions';
import type {RootState} from '../types';

export const selectPartitions = (state: RootState) => state.sleepLog.partitions;

export const selectLatestEntry = createSelector(
  selectPartitions,
  findLatestEntry,
);

export const selectHasEntries = (state: RootState) =>
  selectLatestEntry(state) !== undefined;

export function selectOpenEntry(state: RootState) {
  const latestEntry = selectLatestEntry(state);
  return latestEntry?.endAt === null ? latestEntry : undefined;
}

export const selectIsAsleep = (state: RootState) =>
  selectOpenEntry(state) !== undefined;

/** The current version of the entry that made a tap fail. */
export const selectRejectedTapEntry = createSelector(
  selectPartitions,
  (state: RootState) => state.sleepLog.rejectedTap,
  (partitions, rejectedTap) =>
    rejectedTap ? findCurrentEntry(partitions, rejectedTap.entry) : undefined,
);
