import {sortInBatches, yieldToEventLoop, type OnBatchEnd} from './csv/batches';
import {findDateOrder} from './csv/dateOrder';
import {
  createFailure,
  MAX_IMPORT_BYTE_COUNT,
  type DateOrder,
  type ImportResult,
} from './csv/importResult';
import {readRanges} from './csv/readRanges';
import {parseRows} from './csv/rows';
import {selectSleepRows} from './csv/selectSleepRows';
import {getSortedRanges} from './csv/sortedRanges';
import {assignTables} from './csv/tables';
import {validateRanges} from './csv/validateRanges';
import {validateTables} from './csv/validateTables';
import type {SleepInterval} from './sleepEntry';

export {MAX_IMPORT_BYTE_COUNT, MAX_IMPORT_ROW_COUNT} from './csv/importResult';
export type {
  DateOrder,
  ImportError,
  ImportResult,
  ImportSuccess,
  SkipReason,
} from './csv/importResult';

export type ImportOptions = {
  /** In any order. One may be open. */
  existingEntries: readonly SleepInterval[];
  nowMs: number;
  /** Applies only if the file's own dates do not determine the order. */
  dateOrder?: DateOrder;
  /** Receives a non-decreasing ratio, from 0 to 1 on success. */
  onProgress?: (ratio: number) => void;
  /** Awaited between batches. A rejection stops the import. */
  yieldControl?: () => Promise<void>;
};

/** Returns the intervals that `csvText` would add to the log. Stores nothing. */
export async function importSleepCsv(
  csvText: string,
  {
    existingEntries,
    nowMs,
    dateOrder: chosenOrder,
    onProgress,
    yieldControl = yieldToEventLoop,
  }: ImportOptions,
): Promise<ImportResult> {
  function trackStage(startPercent: number, endPercent: number): OnBatchEnd {
    return async ratio => {
      onProgress?.((startPercent + (endPercent - startPercent) * ratio) / 100);
      await yieldControl();
    };
  }

  // The length is a lower bound of the UTF-8 size, and needs no pass over the text.
  if (csvText.length > MAX_IMPORT_BYTE_COUNT) {
    return createFailure({code: 'fileTooLarge'});
  }
  onProgress?.(0);

  const parsed = await parseRows(csvText, trackStage(0, 15));
  if ('error' in parsed) {
    return parsed;
  }
  const rows = await assignTables(
    parsed.rows,
    parsed.headerIndex,
    trackStage(15, 20),
  );
  const tableError = validateTables(rows);
  if (tableError) {
    return createFailure(tableError);
  }
  const selected = await selectSleepRows(rows, trackStage(20, 45));
  if ('error' in selected) {
    return selected;
  }
  const dateOrder = await findDateOrder(
    selected.dateTexts,
    chosenOrder,
    trackStage(45, 50),
  );
  if (typeof dateOrder !== 'string') {
    return dateOrder;
  }

  const read = await readRanges(
    selected.sleepRows,
    {dateOrder, has24HourClock: selected.has24HourClock, nowMs},
    trackStage(50, 75),
  );
  const existingRanges = await getSortedRanges(
    existingEntries,
    trackStage(75, 80),
  );
  const validated = await validateRanges(
    read.ranges,
    {existingRanges, nowMs},
    trackStage(80, 99),
  );
  const skippedRows = await sortInBatches(
    selected.skippedRows.concat(read.skippedRows, validated.skippedRows),
    (first, second) => first.lineNumber - second.lineNumber,
    yieldControl,
  );
  onProgress?.(1);

  return {
    status: 'success',
    intervals: validated.intervals,
    skippedRows,
    ignoredRowCount: selected.ignoredRowCount,
  };
}
