import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type {Mutex} from 'async-mutex';
import type {Persistor} from 'redux-persist';
import type {CommandOutcome} from '../domain/surface/surfaceCommand';
import type {AudioOutput} from '../services/audio/createAudioOutput';
import type {Services} from '../services/Services';
import type {SnapshotPublisher} from '../services/surface/createSnapshotPublisher';
import type {ClockMonitor} from '../utils/createClockMonitor';
import type {createRootReducer, StorageEngines} from './rootReducer';

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;

/** The extra argument of thunks and listeners. */
export type StoreContext = Services & {
  audioOutput: AudioOutput;
  clockMonitor: ClockMonitor;
  commandMutex: Mutex;
  engines: StorageEngines;
  getPersistor: () => Persistor;
  snapshotPublisher: SnapshotPublisher;
  /** By command id. A command whose acknowledgement failed is still queued, and must not be applied again. */
  unacknowledgedOutcomes: Map<string, CommandOutcome>;
};

export type AppDispatch = ThunkDispatch<RootState, StoreContext, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  StoreContext,
  UnknownAction
>;

export type StartListening = TypedStartListening<
  RootState,
  AppDispatch,
  StoreContext
>;
