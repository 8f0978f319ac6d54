import type {KeyValueStorage} from '../../src/services/storage/KeyValueStorage';

export type StoredValues = Record<string, string>;

export type FakeStorage = KeyValueStorage & {
  values: StoredValues;
  /** One item per successful transaction. */
  writes: StoredValues[];
  isFull: boolean;
  /** Awaited before each key is read, so that a test can delay or fail the read. */
  beforeRead: (key: string) => Promise<void>;
};

export function createFakeStorage(values: StoredValues = {}): FakeStorage {
  const storage: FakeStorage = {
    values: {...values},
    writes: [],
    isFull: false,
    beforeRead: async () => {},
    getAllKeys: async () => Object.keys(storage.values),
    async getItem(key) {
      await storage.beforeRead(key);
      return storage.values[key] ?? null;
    },
    async getMany(keys) {
      return Object.fromEntries(
        await Promise.all(
          keys.map(async key => [key, await storage.getItem(key)] as const),
        ),
      );
    },
    async setMany(entries) {
      if (storage.isFull) {
        throw new Error('setMany failed because isFull is true');
      }
      Object.assign(storage.values, entries);
      storage.writes.push(entries);
    },
  };
  return storage;
}
