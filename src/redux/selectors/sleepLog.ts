import {createSelector} from '@reduxjs/toolkit';
import {findLatestEntry} from '../../domain/sleep/partitions';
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
