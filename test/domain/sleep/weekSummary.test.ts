import {DAY_MS, HOUR_MS} from '../../../src/constants/time';
import type {SleepEntry} from '../../../src/domain/sleep/sleepEntry';
import {getSleepWeek} from '../../../src/domain/sleep/week';
import {summarizeWeek} from '../../../src/domain/sleep/weekSummary';
import {NOW_MS} from '../../support/clock';
import {createEntry, createPartitions} from '../../support/entries';

const twoHoursOnMonday = createEntry('2027-01-04T10:00', '2027-01-04T12:00');

function summarizeEntries(...entries: SleepEntry[]) {
  const partitions = createPartitions(entries);
  return summarizeWeek(
    getSleepWeek(partitions, NOW_MS, NOW_MS),
    getSleepWeek(partitions, NOW_MS - 7 * DAY_MS, NOW_MS),
    NOW_MS,
  );
}

it('averages over the days that have entries', () => {
  const summary = summarizeEntries(
    twoHoursOnMonday,
    createEntry('2027-01-06T10:00', '2027-01-06T14:00'),
  );

  expect(summary.dailyAverageMs).toBe(3 * HOUR_MS);
});

it('leaves today out of the average', () => {
  const summary = summarizeEntries(
    twoHoursOnMonday,
    createEntry('2027-01-08T10:00', '2027-01-08T18:00'),
  );

  expect(summary.dailyAverageMs).toBe(2 * HOUR_MS);
});

it('measures the longest stretch across midnight', () => {
  const summary = summarizeEntries(
    twoHoursOnMonday,
    createEntry('2027-01-05T20:00', '2027-01-06T06:00'),
  );

  expect(summary.longestStretchMs).toBe(10 * HOUR_MS);
});

it('leaves an open entry out of the longest stretch', () => {
  const summary = summarizeEntries(
    twoHoursOnMonday,
    createEntry('2027-01-08T01:00', null),
  );

  expect(summary.longestStretchMs).toBe(2 * HOUR_MS);
});

it('compares the average with that of the week before', () => {
  const summary = summarizeEntries(
    twoHoursOnMonday,
    createEntry('2026-12-29T10:00', '2026-12-29T15:00'),
  );

  expect(summary.averageChangeMs).toBe(-3 * HOUR_MS);
});

it('states no change when the week before is empty', () => {
  expect(summarizeEntries(twoHoursOnMonday).averageChangeMs).toBeNull();
});
