import * as v from 'valibot';
import {createPartition, type Partition} from '../../domain/sleep/partitions';
import {ENTRY_ORIGINS} from '../../domain/sleep/sleepEntry';
import type {SleepLog} from '../../domain/sleep/sleepLog';
import {splitIntoBatches} from '../../utils/splitIntoBatches';
import type {KeyValueStorage, Repository} from './KeyValueStorage';
import {decodeRecord, encodeRecord} from './record';

const MANIFEST_KEY = 'sleepLog';
const PARTITION_KEY_PREFIX = 'sleepLog/';

/** Other work runs between reads, so a long log does not block the thread. */
const PARTITIONS_PER_READ = 5;

const instantSchema = v.pipe(
  v.string(),
  v.check(text => !Number.isNaN(Date.parse(text))),
);

const entrySchema = v.object({
  id: v.string(),
  startAt: instantSchema,
  endAt: v.nullable(instantSchema),
  createdVia: v.picklist(ENTRY_ORIGINS),
  updatedAt: v.string(),
});

const partitionJsonSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.array(entrySchema),
);

const manifestSchema = v.object({
  partitionCount: v.pipe(v.number(), v.integer(), v.minValue(0)),
  appliedCommandIds: v.array(v.string()),
  rejectedTap: v.nullable(
    v.object({
      type: v.picklist(['logAsleep', 'logAwake']),
      tappedAt: instantSchema,
      entry: entrySchema,
    }),
  ),
});

function getPartitionKey(index: number): string {
  return `${PARTITION_KEY_PREFIX}${index}`;
}

async function readPartitions(
  storage: KeyValueStorage,
  partitionCount: number,
) {
  const keys = Array.from({length: partitionCount}, (_, index) =>
    getPartitionKey(index),
  );
  const partitions: Partition[] = [];
  for (const batchKeys of splitIntoBatches(keys, PARTITIONS_PER_READ)) {
    const values = await storage.getMany(batchKeys);
    for (const key of batchKeys) {
      partitions.push(
        createPartition(v.parse(partitionJsonSchema, values[key])),
      );
    }
  }
  return partitions;
}

/** Emptying a key can share the manifest's transaction; removing it cannot. */
async function getEmptiedPartitionValues(storage: KeyValueStorage) {
  const keys = await storage.getAllKeys();
  return Object.fromEntries(
    keys
      .filter(key => key.startsWith(PARTITION_KEY_PREFIX))
      .map(key => [key, '[]']),
  );
}

export function createSleepLogRepository(
  storage: KeyValueStorage,
): Repository<SleepLog> {
  /** Null until a read or a write has succeeded. */
  let stored: {manifestJson: string | null; partitions: Partition[]} | null =
    null;

  return {
    async read() {
      const manifestJson = await storage.getItem(MANIFEST_KEY);
      if (manifestJson === null) {
        stored = {manifestJson, partitions: []};
        return null;
      }
      const {partitionCount, ...manifest} = v.parse(
        manifestSchema,
        decodeRecord(manifestJson),
      );
      const partitions = await readPartitions(storage, partitionCount);
      stored = {manifestJson, partitions};
      return {...manifest, partitions};
    },

    async write({partitions, appliedCommandIds, rejectedTap}) {
      const isErasing =
        stored === null || partitions.length < stored.partitions.length;
      const values = isErasing ? await getEmptiedPartitionValues(storage) : {};

      partitions.forEach((partition, index) => {
        if (isErasing || partition !== stored?.partitions[index]) {
          values[getPartitionKey(index)] = JSON.stringify(partition.entries);
        }
      });
      const manifestJson = encodeRecord({
        partitionCount: partitions.length,
        appliedCommandIds,
        rejectedTap,
      });
      if (manifestJson !== stored?.manifestJson) {
        values[MANIFEST_KEY] = manifestJson;
      }

      if (Object.keys(values).length > 0) {
        await storage.setMany(values);
      }
      stored = {manifestJson, partitions};
    },
  };
}
