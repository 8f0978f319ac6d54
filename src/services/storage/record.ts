import * as v from 'valibot';
import type {KeyValueStorage, Repository} from './KeyValueStorage';

const FORMAT_VERSION = 1;

const recordSchema = v.object({
  version: v.literal(FORMAT_VERSION),
  data: v.unknown(),
});

export function encodeRecord(data: object): string {
  return JSON.stringify({version: FORMAT_VERSION, data});
}

/** Throws when `json` is malformed or has another format version. */
export function decodeRecord(json: string): unknown {
  return v.parse(recordSchema, JSON.parse(json)).data;
}

/** Stores one small value under `key`. `parseValue` validates it and drops unknown fields. */
export function createRecordRepository<Value extends object>(
  storage: KeyValueStorage,
  key: string,
  parseValue: (input: unknown) => Value,
): Repository<Value> {
  let storedJson: string | null = null;
  return {
    async read() {
      storedJson = await storage.getItem(key);
      return storedJson === null ? null : parseValue(decodeRecord(storedJson));
    },
    async write(value) {
      const json = encodeRecord(parseValue(value));
      if (json !== storedJson) {
        await storage.setMany({[key]: json});
        storedJson = json;
      }
    },
  };
}
