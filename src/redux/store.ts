import {
  configureStore,
  createListenerMiddleware,
  type Store,
} from '@reduxjs/toolkit';
import {Mutex} from 'async-mutex';
import {persistStore} from 'redux-persist';
import {parseEntitlement} from '../domain/entitlement/entitlement';
import {parseSettings} from '../domain/settings/settings';
import {createAudioOutput} from '../services/audio/createAudioOutput';
import type {Services} from '../services/Services';
import {createSleepLogRepository} from '../services/storage/createSleepLogRepository';
import {createStorageEngine} from '../services/storage/createStorageEngine';
import type {KeyValueStorage} from '../services/storage/KeyValueStorage';
import {createRecordRepository} from '../services/storage/record';
import {createSnapshotPublisher} from '../services/surface/createSnapshotPublisher';
import {createClockMonitor} from '../utils/createClockMonitor';
import {addListeners} from './listeners';
import {createRootReducer, type StorageEngines} from './rootReducer';
import {selectIsLoaded} from './selectors/app';
import {selectAudioTarget, selectLockScreenCard} from './selectors/audio';
import {selectSurfaceSnapshot} from './selectors/surface';
import {handlePlayerError} from './thunks/audioEvents';
import type {AppDispatch, RootState, StoreContext} from './types';

export type AppStore = Store<RootState> & {dispatch: AppDispatch};

function createStorageEngines(storage: KeyValueStorage): StorageEngines {
  return {
    settings: createStorageEngine(
      createRecordRepository(storage, 'settings', parseSettings),
    ),
    entitlement: createStorageEngine(
      createRecordRepository(storage, 'entitlement', parseEntitlement),
    ),
    sleepLog: createStorageEngine(createSleepLogRepository(storage)),
  };
}

/** The store does nothing until `launchApp` is dispatched. */
export function createAppStore(services: Services): AppStore {
  const context: StoreContext = {
    ...services,
    audioOutput: createAudioOutput(services.audioPlayer, {
      getTarget: nowMs => selectAudioTarget(store.getState(), nowMs),
      getCard: nowMs => selectLockScreenCard(store.getState(), nowMs),
      onError: () => store.dispatch(handlePlayerError()),
    }),
    clockMonitor: createClockMonitor(),
    commandMutex: new Mutex(),
    engines: createStorageEngines(services.storage),
    getPersistor: () => persistor,
    snapshotPublisher: createSnapshotPublisher(services.surfaceBridge, {
      getSnapshot: () => selectSurfaceSnapshot(store.getState()),
      isLogLoaded: () => selectIsLoaded(store.getState(), 'sleepLog'),
    }),
    unacknowledgedOutcomes: new Map(),
  };

  const listenerMiddleware = createListenerMiddleware<
    RootState,
    AppDispatch,
    StoreContext
  >({extra: context});
  addListeners(listenerMiddleware.startListening);

  const store: AppStore = configureStore({
    reducer: createRootReducer(context.engines),
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: context},
        // These development checks would traverse the whole sleep log on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listenerMiddleware.middleware),
  });
  const persistor = persistStore(store);
  return store;
}
