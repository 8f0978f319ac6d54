import {HOUR_MS} from '../../../../src/constants/time';
import {
  forEachInBatches,
  sortInBatches,
} from '../../../../src/domain/sleep/csv/batches';
import {importLines, NOW_MS} from './importLines';

const LONG_FILE_LINES = [
  'start,minutes,note',
  ...Array.from(
    {length: 6000},
    (_, index) => `${NOW_MS - (index + 1) * HOUR_MS},30,"two\nlines"`,
  ),
];

it('reads every row of a long file in reverse order', async () => {
  expect(await importLines(LONG_FILE_LINES)).toHaveProperty(
    'intervals.length',
    6000,
  );
});

it('counts lines across batches', async () => {
  expect(await importLines([...LONG_FILE_LINES, 'soon,30'])).toMatchObject({
    skippedRows: [{lineNumber: 12_002}],
  });
});

it('reports progress from 0 to 1', async () => {
  const onProgress = jest.fn();

  await importLines(LONG_FILE_LINES, {onProgress});

  expect(onProgress).toHaveBeenNthCalledWith(1, 0);
  expect(onProgress).toHaveBeenLastCalledWith(1);
});

it('never reports decreasing progress', async () => {
  const ratios: number[] = [];

  await importLines(LONG_FILE_LINES, {onProgress: ratio => ratios.push(ratio)});

  expect(ratios.length).toBeGreaterThan(10);
  expect(ratios).toEqual([...ratios].sort((first, second) => first - second));
});

it('stops when yieldControl rejects', async () => {
  const yieldControl = () => Promise.reject(new Error('cancelled'));

  await expect(importLines(LONG_FILE_LINES, {yieldControl})).rejects.toThrow(
    'cancelled',
  );
});

it('visits no more than one batch before it yields', () => {
  const visitItem = jest.fn();

  void forEachInBatches(
    LONG_FILE_LINES,
    visitItem,
    () => new Promise(() => {}),
  );

  expect(visitItem).toHaveBeenCalledTimes(500);
});

it('keeps the order of equal items when it sorts across batches', async () => {
  expect(
    await sortInBatches(
      LONG_FILE_LINES,
      () => 0,
      () => Promise.resolve(),
    ),
  ).toEqual(LONG_FILE_LINES);
});
