import type {Partition} from './partitions';
import type {SleepEntry} from './sleepEntry';

/** A tap that changed no data because of `entry`. The app asks the parent about it. */
export type RejectedTap = {
  type: 'logAsleep' | 'logAwake';
  tappedAt: string;
  entry: SleepEntry;
};

export type SleepLog = {
  partitions: Partition[];
  /**
   * The sleep commands that were applied and may still be queued. They are
   * stored in the same transaction as the entries, so none is applied twice.
   */
  appliedCommandIds: string[];
  rejectedTap: RejectedTap | null;
};

export const EMPTY_SLEEP_LOG: SleepLog = {
  partitions: [],
  appliedCommandIds: [],
  rejectedTap: null,
};
