import type {StoredValues} from '../../dev/fakes/createFakeStorage';
import type {Entitlement} from '../../src/domain/entitlement/entitlement';
import {
  DEFAULT_SETTINGS,
  type Settings,
} from '../../src/domain/settings/settings';
import type {SleepEntry} from '../../src/domain/sleep/sleepEntry';
import {encodeRecord} from '../../src/services/storage/record';
import {createPartitions} from './entries';

export type StoredData = {
  settings?: Partial<Settings>;
  /** Null is a fresh install. The default is a Lifetime that was verified just now. */
  entitlement?: Partial<Entitlement> | null;
  entries?: SleepEntry[];
};

export function createStoredValues({
  settings,
  entitlement = {},
  entries = [],
}: StoredData): StoredValues {
  const partitions = createPartitions(entries);
  const checkedAt = new Date().toISOString();
  return {
    settings: encodeRecord({...DEFAULT_SETTINGS, ...settings}),
    ...(entitlement && {
      entitlement: encodeRecord({
        active: true,
        product: 'lifetime',
        expiresAt: null,
        checkedAt,
        ...entitlement,
      }),
    }),
    sleepLog: encodeRecord({
      partitionCount: partitions.length,
      appliedCommandIds: [],
      rejectedTap: null,
    }),
    ...Object.fromEntries(
      partitions.map((partition, index) => [
        `sleepLog/${index}`,
        JSON.stringify(partition.entries),
      ]),
    ),
  };
}

/** Reads every partition key, whether or not the manifest counts it. */
export function readStoredEntries(values: StoredValues): SleepEntry[] {
  return Object.entries(values)
    .filter(([key]) => key.startsWith('sleepLog/'))
    .flatMap(([, json]) => JSON.parse(json) as SleepEntry[]);
}

export function readStoredSettings(values: StoredValues): Settings {
  return (JSON.parse(values.settings!) as {data: Settings}).data;
}

export function failReadOf(failingKey: string) {
  return {
    beforeRead: async (key: string) => {
      if (key === failingKey) {
        throw new Error(`getItem failed for key ${key}`);
      }
    },
  };
}

export function delayReadOf(delayedKey: string, delayMs = 6000) {
  return {
    beforeRead: async (key: string) => {
      if (key === delayedKey) {
        await new Promise(resolve => setTimeout(resolve, delayMs));
      }
    },
  };
}
