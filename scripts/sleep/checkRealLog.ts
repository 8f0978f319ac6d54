/** Compares the import of real-log.csv with the expected values in the README.md beside it. */
import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';

import {eachWeekOfInterval, parseISO} from 'date-fns';

import {MINUTE_MS} from '../../src/constants/time';
import {importSleepCsv} from '../../src/domain/sleep/importSleepCsv';
import {
  createPartition,
  PARTITION_SIZE,
  type Partition,
} from '../../src/domain/sleep/partitions';
import type {
  SleepEntry,
  SleepInterval,
} from '../../src/domain/sleep/sleepEntry';
import {DAYS_PER_WEEK, getSleepWeek} from '../../src/domain/sleep/week';
import {summarizeWeek} from '../../src/domain/sleep/weekSummary';
import {splitIntoBatches} from '../../src/utils/splitIntoBatches';
import {sumValues} from '../../src/utils/sumValues';

/** In the order of the README's columns. */
const TIME_ZONES = ['UTC', 'America/New_York'];
const NOW_MS = Date.parse('2025-07-01T00:00:00Z');
const WEEK_ROW = /^\| (\d{4}-\d\d-\d\d)[^|]*\| (\S+) \| ([\d, ]+) \|$/gm;

function findExpectedValue(
  readme: string,
  label: string,
  timeZone: string,
): number {
  const row = readme.split('\n').find(line => line.startsWith(`| ${label} |`));
  const cell = row?.split('|').slice(2)[TIME_ZONES.indexOf(timeZone)];
  assert(cell, `README.md has no value for "${label}" in ${timeZone}`);
  return Number(cell.replaceAll(',', ''));
}

function findExpectedWeeks(readme: string, timeZone: string) {
  const weeks = [...readme.matchAll(WEEK_ROW)]
    .filter(([, , weekZone]) => weekZone === 'both' || weekZone === timeZone)
    .map(([, monday = '', , minutes = '']) => ({
      monday,
      dayMinutes: minutes.split(',').map(Number),
    }));
  assert(weeks.length > 0, `README.md has no weeks for ${timeZone}`);
  return weeks;
}

function createPartitions(intervals: SleepInterval[]): Partition[] {
  const entries = intervals.map((interval): SleepEntry => ({
    ...interval,
    id: interval.startAt,
    createdVia: 'app',
    updatedAt: interval.startAt,
  }));
  return splitIntoBatches(entries, PARTITION_SIZE).map(createPartition);
}

/** Sums the chart's daily totals, so that a minute lost at midnight or between partitions shows. */
function getTotalMinutes(partitions: Partition[]): number {
  const start = Math.min(...partitions.map(({range}) => range.startMs));
  const end = Math.max(...partitions.map(({range}) => range.endMs));
  const days = eachWeekOfInterval({start, end}, {weekStartsOn: 1}).flatMap(
    monday => getSleepWeek(partitions, monday.getTime(), NOW_MS),
  );
  return sumValues(days.map(day => day.totalMs)) / MINUTE_MS;
}

async function checkTimeZone(directory: string, timeZone: string) {
  process.env.TZ = timeZone;
  const readme = readFileSync(join(directory, 'README.md'), 'utf8');
  const csvText = readFileSync(join(directory, 'real-log.csv'), 'utf8');
  const result = await importSleepCsv(csvText, {
    existingEntries: [],
    nowMs: NOW_MS,
  });
  assert(
    result.status === 'success',
    `The import returned ${JSON.stringify(result)}`,
  );
  const partitions = createPartitions(result.intervals);
  const skipCodes = result.skippedRows.map(({reason}) => reason.code);

  function checkValue(label: string, actual: unknown, expected: unknown) {
    const message = `${timeZone}, ${label}: ${String(actual)}`;
    assert.deepEqual(
      actual,
      expected,
      `${message}, expected ${String(expected)}`,
    );
    console.log(message);
  }

  const totals = {
    'Data rows': result.intervals.length + skipCodes.length,
    Accepted: result.intervals.length,
    'Rejected: open for more than 24 h': skipCodes.filter(
      code => code === 'openTooLong',
    ).length,
    'Rejected: overlap': skipCodes.filter(code => code === 'overlap').length,
    'Total accepted minutes': getTotalMinutes(partitions),
  };
  for (const [label, actual] of Object.entries(totals)) {
    checkValue(label, actual, findExpectedValue(readme, label, timeZone));
  }

  for (const {monday, dayMinutes} of findExpectedWeeks(readme, timeZone)) {
    const days = getSleepWeek(partitions, parseISO(monday).getTime(), NOW_MS);
    checkValue(
      `Week of ${monday}, minutes`,
      days.map(day => day.totalMs / MINUTE_MS),
      dayMinutes,
    );
    checkValue(
      `Week of ${monday}, dailyAverageMs`,
      summarizeWeek(days, [], NOW_MS).dailyAverageMs,
      (sumValues(dayMinutes) * MINUTE_MS) / DAYS_PER_WEEK,
    );
  }
}

async function checkRealLog(directory: string | undefined) {
  assert(
    directory,
    'Usage: npm run check:real-log -- <directory of real-log.csv>',
  );
  for (const timeZone of TIME_ZONES) {
    await checkTimeZone(directory, timeZone);
  }
}

checkRealLog(process.argv[2]).catch((error: unknown) => {
  console.error(String(error));
  process.exitCode = 1;
});
