import type {AsyncStorage} from '@react-native-async-storage/async-storage';

/** `setMany` must be atomic. */
export type KeyValueStorage = Pick<
  AsyncStorage,
  'getAllKeys' | 'getItem' | 'getMany' | 'setMany'
>;

export type Repository<Value> = {
  /** Resolves with null when nothing is stored. Rejects when the stored value cannot be read whole. */
  read: () => Promise<Value | null>;
  /** Writes what differs from the stored value, in one transaction. */
  write: (value: Value) => Promise<void>;
};
