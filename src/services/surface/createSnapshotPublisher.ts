import {Mutex} from 'async-mutex';
import type {SurfaceSnapshot} from '../../domain/surface/surfaceSnapshot';
import type {SurfaceBridge} from './SurfaceBridge';

/** Keeps a slider drag at two snapshots in any second. */
const THROTTLE_MS = 550;

export type SnapshotPublisher = {
  /** Publishes the current snapshot unless it is the one last published. */
  publishNow: () => Promise<void>;
  /** Needs JavaScript timers, so it is for the foreground only. */
  publishThrottled: () => void;
};

type SnapshotSource = {
  getSnapshot: () => SurfaceSnapshot;
  isLogLoaded: () => boolean;
};

export function createSnapshotPublisher(
  bridge: SurfaceBridge,
  {getSnapshot, isLogLoaded}: SnapshotSource,
): SnapshotPublisher {
  const mutex = new Mutex();
  let publishedJson: string | undefined;
  let isScheduled = false;

  /** Without the log, the state would show a sleeping baby as awake. */
  async function createSnapshot(): Promise<SurfaceSnapshot> {
    if (isLogLoaded()) {
      return getSnapshot();
    }
    const asleepSinceMs = await bridge.readAsleepSinceMs();
    return {...getSnapshot(), asleepSinceMs};
  }

  function publishNow() {
    return mutex.runExclusive(async () => {
      try {
        const snapshot = await createSnapshot();
        const snapshotJson = JSON.stringify(snapshot);
        if (snapshotJson !== publishedJson) {
          await bridge.publishSnapshot(snapshot);
          publishedJson = snapshotJson;
        }
      } catch {
        // The next change, command or return to the foreground publishes again.
        publishedJson = undefined;
      }
    });
  }

  function publishThrottled() {
    if (isScheduled) {
      return;
    }
    isScheduled = true;
    setTimeout(() => {
      isScheduled = false;
      void publishNow();
    }, THROTTLE_MS);
  }

  return {publishNow, publishThrottled};
}
