import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export const PERSISTED_KEYS = ['settings', 'entitlement', 'sleepLog'] as const;

export type PersistedKey = (typeof PERSISTED_KEYS)[number];

export type StorageStatus = 'loading' | 'readFailed' | 'ready' | 'writeFailed';

const initialState: Record<PersistedKey, StorageStatus> = {
  settings: 'loading',
  entitlement: 'loading',
  sleepLog: 'loading',
};

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    setStorageStatus(
      state,
      {payload}: PayloadAction<{key: PersistedKey; status: StorageStatus}>,
    ) {
      state[payload.key] = payload.status;
    },
  },
});

export const {setStorageStatus} = storageSlice.actions;
