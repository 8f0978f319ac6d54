import {combineReducers, type Reducer} from '@reduxjs/toolkit';
import {persistReducer} from 'redux-persist';
import type {StorageEngine} from '../services/storage/createStorageEngine';
import {appSlice} from './slices/appSlice';
import {crySlice} from './slices/crySlice';
import {entitlementSlice} from './slices/entitlementSlice';
import {heartSlice} from './slices/heartSlice';
import {playbackSlice} from './slices/playbackSlice';
import {settingsSlice} from './slices/settingsSlice';
import {sleepLogSlice} from './slices/sleepLogSlice';
import {storageSlice, type PersistedKey} from './slices/storageSlice';

export type StorageEngines = Record<PersistedKey, StorageEngine>;

export function createRootReducer(engines: StorageEngines) {
  function persistSlice<State>(key: PersistedKey, reducer: Reducer<State>) {
    // The engines do the encoding. With the default `timeout`, a read slower than 5 s erases the stored data.
    const config = {
      key,
      storage: engines[key],
      serialize: false,
      deserialize: false,
      timeout: 0,
    };
    return persistReducer(config, reducer);
  }

  return combineReducers({
    app: appSlice.reducer,
    cry: crySlice.reducer,
    entitlement: persistSlice('entitlement', entitlementSlice.reducer),
    heart: heartSlice.reducer,
    playback: playbackSlice.reducer,
    settings: persistSlice('settings', settingsSlice.reducer),
    sleepLog: persistSlice('sleepLog', sleepLogSlice.reducer),
    storage: storageSlice.reducer,
  });
}
