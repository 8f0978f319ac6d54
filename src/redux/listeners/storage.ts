import {SECOND_MS} from '../../constants/time';
import {PERSISTED_KEYS} from '../slices/storageSlice';
import {saveSlice} from '../thunks/storage';
import type {StartListening} from '../types';
import {matchChange} from './predicates';

const WRITE_RETRY_MS = 5 * SECOND_MS;

export function addStorageListeners(startListening: StartListening) {
  for (const key of PERSISTED_KEYS) {
    // redux-persist writes from a timer, which can stop in the background.
    startListening({
      predicate: matchChange(state => state[key]),
      effect: async (
        _action,
        {cancelActiveListeners, delay, dispatch, getState},
      ) => {
        cancelActiveListeners();
        await dispatch(saveSlice(key));
        while (getState().storage[key] === 'writeFailed') {
          await delay(WRITE_RETRY_MS);
          await dispatch(saveSlice(key));
        }
      },
    });
  }
}
