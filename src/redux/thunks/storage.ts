import type {Persistor} from 'redux-persist';
import {selectIsLoaded} from '../selectors/app';
import {setStorageStatus, type PersistedKey} from '../slices/storageSlice';
import type {AppThunk} from '../types';

function waitForRehydration(persistor: Persistor, key: PersistedKey) {
  return new Promise<void>(resolve => {
    const unsubscribe = persistor.subscribe(checkRegistry);
    function checkRegistry() {
      if (!persistor.getState().registry.includes(key)) {
        unsubscribe();
        resolve();
      }
    }
    checkRegistry();
  });
}

/** Reads the slice from storage unless it is loaded, and resolves with whether it is loaded now. */
export function loadSlice(key: PersistedKey): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, {engines, getPersistor}) => {
    if (selectIsLoaded(getState(), key)) {
      return true;
    }
    const isRead = await engines[key].readStored();
    if (isRead) {
      await waitForRehydration(getPersistor(), key);
    }
    dispatch(setStorageStatus({key, status: isRead ? 'ready' : 'readFailed'}));
    return isRead;
  };
}

/** Resolves with whether the slice's current state is in storage. */
export function saveSlice(key: PersistedKey): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, {engines, getPersistor}) => {
    if (!selectIsLoaded(getState(), key)) {
      return false;
    }
    // `flush` hands the state to the engines without waiting for a timer. Its promise hides failures.
    void getPersistor().flush();
    const isWritten = await engines[key].writePending();
    const status = isWritten ? 'ready' : 'writeFailed';
    if (getState().storage[key] !== status) {
      dispatch(setStorageStatus({key, status}));
    }
    return isWritten;
  };
}

/** Loads the slice or, if its stored value is unreadable, lets the next write replace that value. */
export function loadOrDiscardSlice(key: PersistedKey): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {engines}) => {
    if (!(await dispatch(loadSlice(key)))) {
      engines[key].discardStored();
      await dispatch(loadSlice(key));
    }
  };
}

/** Repeats a read or a write that failed. */
export function retryStorage(key: PersistedKey): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(loadSlice(key));
    await dispatch(saveSlice(key));
  };
}
