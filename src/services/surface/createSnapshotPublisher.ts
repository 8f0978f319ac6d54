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

export function createSnapshotPublisher(
  bridge: SurfaceBridge,
  getSnapshot: () => SurfaceSnapshot,
): SnapshotPublisher {
  const mutex = new Mutex();
  let publishedJson: string | undefined;
  let isScheduled = false;

  function publishNow() {
    return mutex.runExclusive(async () => {
      const snapshot = getSnapshot();
      const snapshotJson = JSON.stringify(snapshot);
      if (snapshotJson === publishedJson) {
        return;
      }
      try {
        await bridge.publishSnapshot(snapshot);
        publishedJson = snapshotJson;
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
