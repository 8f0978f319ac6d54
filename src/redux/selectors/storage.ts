import {createSelector} from '@reduxjs/toolkit';
import type {RootState} from '../types';
import {selectStatus} from './playback';

type StorageFailure = {
  key: 'sleepLog' | 'settings';
  status: 'readFailed' | 'writeFailed';
};

/** The one failure to show. The log's comes first, since it matters more. */
export const selectStorageFailure = createSelector(
  (state: RootState) => state.storage,
  selectStatus,
  ({sleepLog, settings}, playbackStatus): StorageFailure | null => {
    if (sleepLog === 'readFailed' || sleepLog === 'writeFailed') {
      return {key: 'sleepLog', status: sleepLog};
    }
    // A Retry that loads the settings during playback could raise the volume.
    if (
      settings === 'writeFailed' ||
      (settings === 'readFailed' && playbackStatus === 'idle')
    ) {
      return {key: 'settings', status: settings};
    }
    return null;
  },
);
