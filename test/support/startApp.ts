import type {UnknownAction} from '@reduxjs/toolkit';
import type {FakeAudioPlayer} from '../../dev/fakes/createFakeAudioPlayer';
import type {FakeOutcome} from '../../dev/fakes/createFakeBilling';
import {createFakeServices} from '../../dev/fakes/createFakeServices';
import type {StoredValues} from '../../dev/fakes/createFakeStorage';
import type {CommandFields} from '../../dev/fakes/createFakeSurfaceBridge';
import type {ProductId} from '../../src/domain/entitlement/entitlement';
import {listEntries} from '../../src/domain/sleep/partitions';
import type {SurfaceSnapshot} from '../../src/domain/surface/surfaceSnapshot';
import {createAppStore} from '../../src/redux/store';
import {launchApp} from '../../src/redux/thunks/lifecycle';
import {startPlayback} from '../../src/redux/thunks/playback';
import type {AppThunk} from '../../src/redux/types';
import type {QueueItem} from '../../src/services/surface/SurfaceBridge';
import {flushPromises, installFakeClock, NOW_MS, skipTime} from './clock';
import {createStoredValues, type StoredData} from './storedValues';

const PROGRESS_INTERVAL_MS = 250;

export type AppOptions = StoredData & {
  /** Replaces the values built from `settings`, `entitlement` and `entries`. */
  storedValues?: StoredValues;
  beforeRead?: (key: string) => Promise<void>;
  billingOutcome?: FakeOutcome;
  queue?: QueueItem[];
  storedSnapshot?: SurfaceSnapshot;
  isForeground?: boolean;
  isPlaying?: boolean;
};

beforeEach(() => installFakeClock(NOW_MS));

function createServices(options: AppOptions) {
  const {entitlement} = options;
  const services = createFakeServices(
    entitlement === null ? '' : (entitlement?.product ?? 'lifetime'),
  );
  const {billing, device, storage, surfaceBridge} = services;
  billing.outcome = options.billingOutcome ?? 'success';
  device.setForeground(options.isForeground ?? false);
  storage.values = {...(options.storedValues ?? createStoredValues(options))};
  storage.beforeRead = options.beforeRead ?? storage.beforeRead;
  surfaceBridge.queue = options.queue ?? [];
  surfaceBridge.storedSnapshot = options.storedSnapshot;
  return services;
}

/** Waits for `result` and for the listeners that its action started. */
async function awaitEffects<Result>(result: Result): Promise<Awaited<Result>> {
  const value = await result;
  await flushPromises();
  return value;
}

/** Launches the real store on stand-ins, with no screen and by default in the background. */
export async function startApp(options: AppOptions = {}) {
  const services = createServices(options);
  const store = createAppStore(services);
  void store.dispatch(launchApp());
  await flushPromises();
  if (options.isPlaying) {
    store.dispatch(startPlayback());
    await flushPromises();
  }

  async function playFor(
    durationMs: number,
    advanceClock: (stepMs: number) => Promise<void> | void,
  ) {
    for (
      let remainingMs = durationMs;
      remainingMs > 0;
      remainingMs -= PROGRESS_INTERVAL_MS
    ) {
      const stepMs = Math.min(remainingMs, PROGRESS_INTERVAL_MS);
      await advanceClock(stepMs);
      services.audioPlayer.advancePosition(stepMs);
      await flushPromises();
    }
  }

  async function emitAudioEvents(
    ...types: Parameters<FakeAudioPlayer['emitEvent']>[0][]
  ) {
    for (const type of types) {
      await awaitEffects(services.audioPlayer.emitEvent(type));
    }
  }

  return {
    ...services,
    services,
    store,
    dispatch: <Result>(action: AppThunk<Result> | UnknownAction) =>
      awaitEffects(store.dispatch(action) as Result),
    emitAudioEvents,
    emitCry: () => awaitEffects(services.cryDetector.emitCry()),
    emitHeartSamples: (...bpms: number[]) =>
      awaitEffects(bpms.forEach(services.heartSource.emitSample)),
    sendCommand: (fields: CommandFields) =>
      awaitEffects(services.surfaceBridge.sendCommand(fields)),
    setForeground: (isForeground: boolean) =>
      awaitEffects(services.device.setForeground(isForeground)),
    setOwnedProduct: (productId: ProductId | null) =>
      awaitEffects(services.billing.setOwnedProduct(productId)),
    getStatus: () => store.getState().playback.status,
    getEntries: () => listEntries(store.getState().sleepLog.partitions),
    getSnapshot: () => services.surfaceBridge.snapshots.at(-1),
    advanceTime: (durationMs: number) =>
      playFor(durationMs, stepMs => jest.advanceTimersByTimeAsync(stepMs)),
    /** Only the player's progress events reach the app, as on a locked phone. */
    advanceWithFrozenTimers: (durationMs: number) =>
      playFor(durationMs, skipTime),
  };
}

export type TestApp = Awaited<ReturnType<typeof startApp>>;

/** Ends the process and its timers. Only storage, the command queue and the snapshot survive. */
export function restartApp(
  app: TestApp,
  options: AppOptions = {},
): Promise<TestApp> {
  installFakeClock(Date.now());
  return startApp({
    storedValues: app.storage.values,
    queue: app.surfaceBridge.queue,
    storedSnapshot: app.getSnapshot(),
    ...options,
  });
}
