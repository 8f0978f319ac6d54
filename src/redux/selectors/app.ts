import type {PersistedKey} from '../slices/storageSlice';
import type {RootState} from '../types';

export const selectIsLaunched = (state: RootState) => state.app.access !== null;

export const selectHasAccess = (state: RootState) =>
  state.app.access === 'granted';

export const selectIsForeground = (state: RootState) => state.app.isForeground;

export const selectRouteName = (state: RootState) => state.app.routeName;

export function selectIsLoaded(state: RootState, key: PersistedKey): boolean {
  return state.storage[key] === 'ready' || state.storage[key] === 'writeFailed';
}
