import {setTimeZone} from '../../../support/timeZone';
import {importLines, NIGHT_ROW, ONLY_NIGHT} from './importLines';

describe('timestamps', () => {
  it.each([
    '2024-08-19T20:10:00.000Z',
    '2024-08-20T01:40+05:30',
    '2024-08-19 16:10:00 -0400',
    '2024/8/19 20:10',
    '19.08.2024, 20:10',
    '19.8.2024 20.10',
    '19-08-24 20:10',
    '19/08/2024 20h10',
    '19-Aug-2024 8:10 PM',
    'Monday, August 19th, 2024 at 8:10 p.m.',
    'Mon Aug 19 22:10:00 GMT+02:00 2024',
    '20:10:00 08-19-2024',
    '1724098200',
    '1724098200000',
  ])('reads %s', async start => {
    expect(await importLines(['start;minutes', `${start};570`])).toEqual(
      ONLY_NIGHT,
    );
  });

  it.each([
    ['12:05 AM', '2024-08-19T00:05:00.000Z'],
    ['0:05 AM', '2024-08-19T00:05:00.000Z'],
    ['12:05 PM', '2024-08-19T12:05:00.000Z'],
    ['13:05 PM', '2024-08-19T13:05:00.000Z'],
    ['7pm', '2024-08-19T19:00:00.000Z'],
  ])('reads the time %s', async (time, startAt) => {
    expect(
      await importLines(['start,minutes', `2024-08-19 ${time},30`]),
    ).toMatchObject({intervals: [{startAt}]});
  });

  it.each([
    '2024-08-19',
    '20:10',
    'Aug 19 20:10',
    '2024-02-30 20:10',
    '2024-08-19 25:10',
    '2024-08-19 20:61',
    '2024-08-19 20:10 AM',
    '2024-08-19 20:10 CST',
    '2024-08-19 20:10 +25:00',
    '1.7241E+12',
    '202408192010',
    '45523.84',
    '1899-12-30 20:10:00',
    '2024-08-19 24:01',
    '2024-08-19 9:15-10:00',
  ])('skips %s as unreadable', async value => {
    expect(await importLines(['start,minutes', `${value},30`])).toMatchObject({
      skippedRows: [
        {
          lineNumber: 2,
          reason: {code: 'unreadableValue', field: 'start', value},
        },
      ],
    });
  });

  it('does not read a time range as a time with an offset', async () => {
    expect(
      await importLines(['date,time,minutes', '2024-08-19,9:15-10:00,45']),
    ).toMatchObject({
      skippedRows: [
        {reason: {code: 'unreadableValue', value: '2024-08-19 9:15-10:00'}},
      ],
    });
  });

  it.each([
    [
      'after the clocks go forward',
      '2024-03-31 06:00',
      '2024-03-31T04:00:00.000Z',
    ],
    [
      'in the repeated hour as its first occurrence',
      '2024-10-27 02:30',
      '2024-10-27T00:30:00.000Z',
    ],
  ])('reads a local time %s', async (_, start, startAt) => {
    setTimeZone('Europe/Berlin');

    expect(await importLines(['start,minutes', `${start},30`])).toMatchObject({
      intervals: [{startAt}],
    });
  });

  it('reads columns that are named UTC as UTC', async () => {
    setTimeZone('Europe/Berlin');

    expect(await importLines(['Start (UTC),End (UTC)', NIGHT_ROW])).toEqual(
      ONLY_NIGHT,
    );
  });
});

describe('times in their own cells', () => {
  it.each([
    ['20h10', '5h40'],
    ['20:10 Uhr', '05:40 Uhr'],
    ['8.10pm', '5.40am'],
    ['8:10p', '5:40a'],
  ])('reads %s to %s', async (start, end) => {
    expect(
      await importLines(['date,start,end', `2024-08-19,${start},${end}`]),
    ).toEqual(ONLY_NIGHT);
  });

  it('reads 24:00 as the end of the day', async () => {
    expect(
      await importLines(['date,start,end', '2024-08-19,20:10,24:00']),
    ).toMatchObject({intervals: [{endAt: '2024-08-20T00:00:00.000Z'}]});
  });

  it('reads a date that is written as its midnight', async () => {
    expect(
      await importLines(['date,start,end', '2024-08-19 00:00:00,20:10,5:40']),
    ).toEqual(ONLY_NIGHT);
  });

  it.each([
    ['8:10', '5:40', 'start'],
    ['1:00', '2:30 PM', 'start'],
    ['1:00 PM', '2:30', 'end'],
  ])(
    'skips %s to %s for the missing meridiem of its %s',
    async (start, end, field) => {
      expect(
        await importLines(['date,start,end', `2024-08-19,${start},${end}`]),
      ).toMatchObject({
        skippedRows: [{reason: {code: 'missingMeridiem', field}}],
      });
    },
  );

  it('does not take one hour above 12 among many as the 24 h clock', async () => {
    const result = await importLines([
      'date,start,end',
      ...Array<string>(5).fill('2024-08-19,8:10,5:40'),
      '2024-08-24,18:10,5:40',
    ]);

    expect(result).toMatchObject({intervals: []});
  });

  it('needs no meridiem when another row has the 24 h clock', async () => {
    expect(
      await importLines([
        'date,start,end',
        '2024-08-19,9:00,10:00',
        '2024-08-19,13:00,14:00',
      ]),
    ).toMatchObject({
      intervals: [
        {startAt: '2024-08-19T09:00:00.000Z'},
        {startAt: '2024-08-19T13:00:00.000Z'},
      ],
    });
  });
});

describe('date order', () => {
  const AMBIGUOUS_LINES = ['type,start,minutes', 'Sleep,3/8/24 9:00,30'];

  it('asks when no day exceeds 12', async () => {
    expect(await importLines(AMBIGUOUS_LINES)).toEqual({
      status: 'needsDateOrder',
      sampleDate: '3/8/24',
    });
  });

  it.each([
    ['dayFirst', '2024-08-03T09:00:00.000Z'],
    ['monthFirst', '2024-03-08T09:00:00.000Z'],
  ] as const)('applies the answer %s', async (dateOrder, startAt) => {
    expect(await importLines(AMBIGUOUS_LINES, {dateOrder})).toMatchObject({
      intervals: [{startAt}],
    });
  });

  it('takes the order from a later row of another activity', async () => {
    expect(
      await importLines([...AMBIGUOUS_LINES, 'Feed,19/8/24 9:00,10']),
    ).toMatchObject({intervals: [{startAt: '2024-08-03T09:00:00.000Z'}]});
  });

  it('prefers the order that the file shows to the given one', async () => {
    expect(
      await importLines(['start,minutes', '19/8/24 20:10,570'], {
        dateOrder: 'monthFirst',
      }),
    ).toEqual(ONLY_NIGHT);
  });

  it('does not ask when both orders give the same date', async () => {
    expect(
      await importLines(['start,minutes', '8/8/24 9:00,30']),
    ).toMatchObject({intervals: [{startAt: '2024-08-08T09:00:00.000Z'}]});
  });

  it('reads a two-digit year first when only the last field varies', async () => {
    expect(
      await importLines([
        'start,minutes',
        '24-08-19 9:00,30',
        '24-08-20 9:00,30',
      ]),
    ).toMatchObject({
      intervals: [
        {startAt: '2024-08-19T09:00:00.000Z'},
        {startAt: '2024-08-20T09:00:00.000Z'},
      ],
    });
  });
});

describe('durations', () => {
  it.each(['', '-', 'N/A', 'NULL'])(
    'uses the duration when the end is "%s"',
    async end => {
      expect(
        await importLines(['start,end,minutes', `2024-08-19 20:10,${end},570`]),
      ).toEqual(ONLY_NIGHT);
    },
  );

  it.each([
    ['Duration (hours)', '9.5'],
    ['Duration (h)', '9,5'],
    ['duration_sec', '34200'],
    ['durationMs', '34200000'],
    ['Duration in minutes', '570'],
    ['Duration', '09:30'],
    ['Duration', '9:30:00'],
    ['Duration (mm:ss)', '570:00'],
    ['Length', '9h30m'],
    ['Duration', '9 hrs, 30 mins'],
    ['Duration', 'PT9H30M'],
  ])('reads the column %s with %s', async (columnName, value) => {
    expect(
      await importLines([`start;${columnName}`, `2024-08-19 20:10;${value}`]),
    ).toEqual(ONLY_NIGHT);
  });

  it.each([
    ['Duration (min)', '1,020'],
    ['Duration (min)', '9:30'],
    ['Duration (min)', '-30'],
    ['Duration (min)', '99999999999999999999'],
    ['Duration', '570'],
    ['Duration', '1 day 2 h'],
    ['Duration', '1-2 h'],
  ])('skips the column %s with %s as unreadable', async (columnName, value) => {
    expect(
      await importLines([
        `start;end;${columnName}`,
        `2024-08-19 20:10;;${value}`,
      ]),
    ).toMatchObject({
      skippedRows: [
        {reason: {code: 'unreadableValue', field: 'duration', value}},
      ],
    });
  });
});

describe('a start after midnight', () => {
  it.each([
    ['00:30', '06:00'],
    ['04:59', '13:00'],
  ])(
    'is skipped as the bedtime %s, whose date may be that of the evening',
    async (bedtime, wakeTime) => {
      expect(
        await importLines([
          'Date,Bedtime,Wake time',
          `2024-08-19,${bedtime},${wakeTime}`,
        ]),
      ).toMatchObject({
        intervals: [],
        skippedRows: [{reason: {code: 'ambiguousBedtimeDate'}}],
      });
    },
  );

  it('is read as the bedtime 05:00', async () => {
    expect(
      await importLines(['Date,Bedtime,Wake time', '2024-08-19,05:00,13:00']),
    ).toMatchObject({intervals: [{startAt: '2024-08-19T05:00:00.000Z'}]});
  });

  it.each([
    ['Date,Start,End', '2024-08-20,00:30,06:00'],
    ['Date,Bedtime,Wake date,Wake time', '2024-08-20,00:30,2024-08-20,06:00'],
    ['Date,Bedtime,Wake time', '2024-08-19,2024-08-20 00:30,06:00'],
  ])('is read from %s and %s', async (header, row) => {
    expect(await importLines([header, row])).toMatchObject({
      intervals: [
        {
          startAt: '2024-08-20T00:30:00.000Z',
          endAt: '2024-08-20T06:00:00.000Z',
        },
      ],
    });
  });
});
