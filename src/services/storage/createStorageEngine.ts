import {Mutex} from 'async-mutex';
import type {Storage} from 'redux-persist';
import type {Repository} from './KeyValueStorage';

export type StorageEngine = Storage & {
  /** Tries to read the stored value, and resolves with whether that worked. */
  readStored: () => Promise<boolean>;
  /** Discards an unreadable value, so that the next write replaces it. */
  discardStored: () => void;
  /** Writes the latest state if it is not stored yet, and resolves with whether it is stored now. */
  writePending: () => Promise<boolean>;
};

/**
 * A redux-persist engine for one key.
 *
 * When `getItem` rejects, redux-persist writes the initial state over the stored
 * data. It writes nothing while `getItem` is pending, so here `getItem` stays
 * pending until `readStored` succeeds.
 */
export function createStorageEngine<Value extends object>(
  repository: Repository<Value>,
): StorageEngine {
  const mutex = new Mutex();
  let isRead = false;
  let pendingValue: Value | null = null;
  let resolveStoredValue: (value: Value | null) => void;
  const storedValue = new Promise<Value | null>(resolve => {
    resolveStoredValue = resolve;
  });

  function finishRead(value: Value | null) {
    isRead = true;
    resolveStoredValue(value);
  }

  function tryExclusive(operation: () => Promise<void>): Promise<boolean> {
    return mutex.runExclusive(operation).then(
      () => true,
      () => false,
    );
  }

  function readStored() {
    return tryExclusive(async () => {
      if (!isRead) {
        finishRead(await repository.read());
      }
    });
  }

  function writePending() {
    return tryExclusive(async () => {
      const value = pendingValue;
      if (value !== null) {
        await repository.write(value);
      }
      if (pendingValue === value) {
        pendingValue = null;
      }
    });
  }

  return {
    readStored,
    writePending,
    discardStored: () => finishRead(null),
    getItem: () => storedValue,
    setItem(_key: string, value: Value) {
      // redux-persist mutates the object that it passes.
      pendingValue = {...value};
      return writePending();
    },
    removeItem: (key: string) =>
      Promise.reject(new Error(`removeItem is not supported, got key ${key}`)),
  };
}
