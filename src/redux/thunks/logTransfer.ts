import {format} from 'date-fns/format';
import uuid from 'react-native-uuid';
import {yieldToEventLoop} from '../../domain/sleep/csv/batches';
import {exportSleepCsv} from '../../domain/sleep/exportSleepCsv';
import {
  importSleepCsv,
  type ImportOptions,
  type ImportResult,
  type ImportSuccess,
} from '../../domain/sleep/importSleepCsv';
import {
  createPartition,
  listEntries,
  PARTITION_SIZE,
  type Partition,
} from '../../domain/sleep/partitions';
import type {SleepEntry, SleepInterval} from '../../domain/sleep/sleepEntry';
import {splitIntoBatches} from '../../utils/splitIntoBatches';
import {toIsoString} from '../../utils/toIsoString';
import {selectIsLoaded} from '../selectors/app';
import {selectPartitions} from '../selectors/sleepLog';
import {appendPartitions} from '../slices/sleepLogSlice';
import type {AppThunk} from '../types';
import {synchronizeLog, type LogUnreadable} from './sleepLog';
import {saveSlice} from './storage';

/** `checkedPartitions` is the log that the file was validated against. */
export type ImportPreview = ImportSuccess & {checkedPartitions: Partition[]};

export type PreviewResult =
  ImportPreview | Exclude<ImportResult, ImportSuccess> | LogUnreadable;

type ExportOutcome = 'shared' | 'empty' | 'logUnreadable' | 'shareFailed';

export function exportLog(): AppThunk<Promise<ExportOutcome>> {
  return async (dispatch, getState, {fileTransfer}) => {
    await dispatch(synchronizeLog());
    if (!selectIsLoaded(getState(), 'sleepLog')) {
      return 'logUnreadable';
    }
    const entries = listEntries(selectPartitions(getState()));
    if (entries.length === 0) {
      return 'empty';
    }
    const fileName = `lullbeat-sleep-${format(Date.now(), 'yyyy-MM-dd')}.csv`;
    return fileTransfer.shareCsv(fileName, await exportSleepCsv(entries)).then(
      () => 'shared',
      () => 'shareFailed',
    );
  };
}

export function previewImport(
  csvText: string,
  options: Pick<ImportOptions, 'dateOrder' | 'onProgress'> = {},
): AppThunk<Promise<PreviewResult>> {
  return async (dispatch, getState) => {
    if (!(await dispatch(synchronizeLog()))) {
      return {status: 'logUnreadable'};
    }
    const checkedPartitions = selectPartitions(getState());
    const result = await importSleepCsv(csvText, {
      ...options,
      existingEntries: listEntries(checkedPartitions),
      nowMs: Date.now(),
    });
    return result.status === 'success'
      ? {...result, checkedPartitions}
      : result;
  };
}

async function createImportedPartitions(
  intervals: SleepInterval[],
  onProgress?: (ratio: number) => void,
) {
  const updatedAt = toIsoString(Date.now());
  const batches = splitIntoBatches(intervals, PARTITION_SIZE);
  const partitions: Partition[] = [];
  for (const batch of batches) {
    const entries = batch.map((interval): SleepEntry => ({
      id: uuid.v4(),
      ...interval,
      createdVia: 'app',
      updatedAt,
    }));
    partitions.push(createPartition(entries));
    onProgress?.(partitions.length / batches.length);
    await yieldToEventLoop();
  }
  return partitions;
}

/** Adds all of the previewed entries, or none when the log has changed since the preview. */
export function commitImport(
  preview: ImportPreview,
  onProgress?: (ratio: number) => void,
): AppThunk<Promise<'imported' | 'outdated'>> {
  return async (dispatch, getState) => {
    const partitions = await createImportedPartitions(
      preview.intervals,
      onProgress,
    );
    await dispatch(synchronizeLog());
    if (selectPartitions(getState()) !== preview.checkedPartitions) {
      return 'outdated';
    }
    dispatch(appendPartitions(partitions));
    await dispatch(saveSlice('sleepLog'));
    return 'imported';
  };
}
