import fc from 'fast-check';
import {MINUTE_MS} from '../../../src/constants/time';
import {getPatternSegments} from '../../../src/domain/sleep/dayPattern';
import type {SleepEntry} from '../../../src/domain/sleep/sleepEntry';
import {
  getDayStartMs,
  getOpeningDayMs,
  getSleepWeek,
} from '../../../src/domain/sleep/week';
import {sumValues} from '../../../src/utils/sumValues';
import {toIsoString} from '../../../src/utils/toIsoString';
import {createEntry, createPartitions} from '../../support/entries';
import {setTimeZone, TIME_ZONES} from '../../support/timeZone';

const LOCAL_NOW = '2027-01-08T23:30';

function getWeek(entries: SleepEntry[], time: string) {
  return getSleepWeek(
    createPartitions(entries),
    Date.parse(time),
    Date.parse(LOCAL_NOW),
  );
}

function getDailyMinutes(entries: SleepEntry[], time: string) {
  return getWeek(entries, time).map(day => day.totalMs / MINUTE_MS);
}

function createConsecutiveEntries(
  firstTime: string,
  sleeps: {gapMinutes: number; durationMinutes: number}[],
) {
  let endMs = Date.parse(firstTime);
  return sleeps.map(({gapMinutes, durationMinutes}) => {
    const startMs = endMs + gapMinutes * MINUTE_MS;
    endMs = startMs + durationMinutes * MINUTE_MS;
    return createEntry(toIsoString(startMs), toIsoString(endMs));
  });
}

it.each([
  ['UTC', '2024-10-26T20:00', '2024-10-27T06:00', [240, 360]],
  ['Europe/Berlin', '2024-10-26T20:00', '2024-10-27T06:00', [240, 420]],
  ['America/New_York', '2023-03-11T20:00', '2023-03-12T06:00', [240, 300]],
  ['Australia/Lord_Howe', '2024-04-06T20:00', '2024-04-07T06:00', [240, 390]],
  ['Australia/Lord_Howe', '2024-10-05T20:00', '2024-10-06T06:00', [240, 330]],
])(
  'splits a night in %s from %s by elapsed time',
  (timeZone, start, end, expectedMinutes) => {
    setTimeZone(timeZone);

    expect(getDailyMinutes([createEntry(start, end)], start).slice(5)).toEqual(
      expectedMinutes,
    );
  },
);

describe.each(TIME_ZONES)('in %s', timeZone => {
  beforeEach(() => setTimeZone(timeZone));

  it('runs a week from Monday to Sunday', () => {
    const days = getWeek([], '2027-01-10T23:59');

    expect(days.map(day => new Date(day.range.startMs).getDate())).toEqual([
      4, 5, 6, 7, 8, 9, 10,
    ]);
  });

  it('lists a sleep across midnight on both days', () => {
    const days = getWeek(
      [createEntry('2027-01-05T20:00', '2027-01-06T06:00')],
      LOCAL_NOW,
    );

    expect(days.map(day => day.entries.length)).toEqual([0, 1, 1, 0, 0, 0, 0]);
  });

  it('lists a sleep that ends at midnight on one day', () => {
    const days = getWeek(
      [createEntry('2027-01-05T20:00', '2027-01-06T00:00')],
      LOCAL_NOW,
    );

    expect(days.map(day => day.entries.length)).toEqual([0, 1, 0, 0, 0, 0, 0]);
  });

  it('counts an open entry up to now', () => {
    expect(
      getDailyMinutes([createEntry('2027-01-08T22:00', null)], LOCAL_NOW),
    ).toEqual([0, 0, 0, 0, 90, 0, 0]);
  });

  it('counts an open entry for at most 24 h', () => {
    expect(
      getDailyMinutes([createEntry('2027-01-04T20:00', null)], LOCAL_NOW),
    ).toEqual([240, 1200, 0, 0, 0, 0, 0]);
  });

  it.each([
    [
      'today when a night ends today',
      '2027-01-07T20:00',
      '2027-01-08T06:00',
      '2027-01-08T00:00',
    ],
    [
      'the most recent day with entries',
      '2026-12-20T13:00',
      '2026-12-20T14:00',
      '2026-12-20T00:00',
    ],
    [
      'yesterday when a sleep ends at midnight',
      '2027-01-07T20:00',
      '2027-01-08T00:00',
      '2027-01-07T00:00',
    ],
  ])('opens on %s', (_description, start, end, expectedDay) => {
    expect(
      getOpeningDayMs(createEntry(start, end), Date.parse(LOCAL_NOW)),
    ).toBe(Date.parse(expectedDay));
  });

  it('has daily totals that add up to the durations of the entries', () => {
    // Each is shortly before a change of offset in one of the zones.
    const firstDay = fc.constantFrom(
      '2024-03-09',
      '2024-03-30',
      '2024-04-06',
      '2024-10-05',
      '2024-10-26',
      '2024-11-02',
    );
    const sleep = fc.record({
      gapMinutes: fc.nat(600),
      durationMinutes: fc.integer({min: 1, max: 1440}),
    });

    fc.assert(
      fc.property(firstDay, fc.array(sleep, {maxLength: 10}), (day, sleeps) => {
        const firstTime = `${day}T00:00`;
        const entries = createConsecutiveEntries(firstTime, sleeps);

        const dailyMinutes = [0, 7, 14].flatMap(dayOffset =>
          getDailyMinutes(
            entries,
            toIsoString(getDayStartMs(Date.parse(firstTime), dayOffset)),
          ),
        );

        expect(sumValues(dailyMinutes)).toBe(
          sumValues(sleeps.map(({durationMinutes}) => durationMinutes)),
        );
      }),
      {seed: 1},
    );
  });
});

describe('the pattern of a day', () => {
  it('draws a night up to midnight and on from midnight', () => {
    const days = getWeek(
      [createEntry('2027-01-04T18:00', '2027-01-05T06:00')],
      LOCAL_NOW,
    );

    expect(days.flatMap(getPatternSegments)).toMatchObject([
      {startRatio: 0.75, endRatio: 1},
      {startRatio: 0, endRatio: 0.25},
    ]);
  });

  it('draws noon in the middle of a 25 h day', () => {
    setTimeZone('Europe/Berlin');
    const days = getWeek(
      [createEntry('2024-10-27T12:00', '2024-10-27T18:00')],
      '2024-10-27T12:00',
    );

    expect(days.flatMap(getPatternSegments)).toMatchObject([
      {startRatio: 0.5, endRatio: 0.75},
    ]);
  });
});
