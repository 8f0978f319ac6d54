import {
  importSleepCsv,
  type ImportOptions,
  type ImportResult,
} from '../../../../src/domain/sleep/importSleepCsv';

export const NOW_MS = Date.parse('2024-12-01T12:00:00.000Z');

export function importText(
  csvText: string,
  options: Partial<ImportOptions> = {},
): Promise<ImportResult> {
  return importSleepCsv(csvText, {
    existingEntries: [],
    nowMs: NOW_MS,
    yieldControl: () => Promise.resolve(),
    ...options,
  });
}

export function importLines(
  lines: readonly string[],
  options: Partial<ImportOptions> = {},
): Promise<ImportResult> {
  return importText(lines.join('\n'), options);
}

export const NIGHT = {
  startAt: '2024-08-19T20:10:00.000Z',
  endAt: '2024-08-20T05:40:00.000Z',
};

export const NIGHT_ROW = '2024-08-19 20:10,2024-08-20 05:40';

export const ONLY_NIGHT = {
  status: 'success',
  intervals: [NIGHT],
  skippedRows: [],
  ignoredRowCount: 0,
};
