import {HOUR_MS, MINUTE_MS} from '../../../../src/constants/time';
import {setTimeZone} from '../../../support/timeZone';
import {importLines, NIGHT, NIGHT_ROW, ONLY_NIGHT} from './importLines';

/** A one-minute sleep every 17 min, from 12:00 on the day before `date` for two days. */
function listRowsAround(date: string, zoneName: string) {
  return Array.from({length: 170}, (_, index) => {
    const readingMs = Date.parse(date) - 12 * HOUR_MS + index * 17 * MINUTE_MS;
    return `${new Date(readingMs).toISOString().slice(0, 16)},1,${zoneName}`;
  });
}

it.each([
  [
    'timestamps in a named zone',
    'start,end,tz',
    '2024-08-19 22:10,2024-08-20 07:40,Europe/Berlin',
  ],
  [
    'an end without a date in a named zone',
    'date,start,end,time zone',
    '2024-08-19,16:10,01:40,America/New_York',
  ],
  ['the zone Local as local time', 'start,end,tz', `${NIGHT_ROW},Local`],
  [
    'explicit offsets beside an unknown zone',
    'start,end,tz',
    '2024-08-19T20:10Z,2024-08-20T05:40Z,CST',
  ],
])('reads %s', async (_, header, row) => {
  expect(await importLines([header, row])).toEqual(ONLY_NIGHT);
});

it.each([
  ['Europe/Berlin', '2024-03-31'],
  ['Europe/Berlin', '2024-10-27'],
  ['America/New_York', '2024-03-10'],
  ['America/New_York', '2024-11-03'],
  ['Australia/Lord_Howe', '2024-04-07'],
  ['Australia/Lord_Howe', '2024-10-06'],
])(
  'reads %s around the clock change on %s as a phone in that zone does',
  async (zoneName, date) => {
    const header = 'start,minutes,tz';
    const result = await importLines([
      header,
      ...listRowsAround(date, zoneName),
    ]);

    setTimeZone(zoneName);

    expect(result).toEqual(
      await importLines([header, ...listRowsAround(date, '')]),
    );
    expect(result).toHaveProperty('intervals.length', 170);
  },
);

it.each(['CST', '-300', 'Mars/Olympus'])(
  'skips a row with the time zone %s',
  async value => {
    expect(
      await importLines(['start,end,tz', `${NIGHT_ROW},${value}`]),
    ).toMatchObject({
      intervals: [],
      skippedRows: [{reason: {code: 'unknownTimeZone', value}}],
    });
  },
);

it('skips only the row whose end in a named zone is the placeholder 9999-12-31', async () => {
  const result = await importLines([
    'start,end,tz',
    `${NIGHT_ROW},Etc/UTC`,
    '2024-08-21 20:10,9999-12-31 23:59,Europe/Berlin',
  ]);

  expect(result).toMatchObject({
    intervals: [NIGHT],
    skippedRows: [{lineNumber: 3}],
  });
});
