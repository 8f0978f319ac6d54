import {importLines, NIGHT, NIGHT_ROW} from './importLines';

const HEADER = 'start,end';
const OPEN_ROW = '2024-12-01 08:00,';
const OPEN_INTERVAL = {startAt: '2024-12-01T08:00:00.000Z', endAt: null};

it.each([
  ['2024-12-01 11:00,2024-12-01 12:01', {code: 'futureTime'}],
  ['2024-08-01 10:00,2024-08-01 10:00', {code: 'endNotAfterStart'}],
  ['2024-08-01 10:00,2024-08-02 10:01', {code: 'tooLong'}],
  ['2024-08-01 10:00,', {code: 'openTooLong'}],
  [
    '2024-08-20 05:00,2024-08-20 06:00',
    {code: 'overlap', conflictingEntry: NIGHT},
  ],
  [',2024-08-01 10:00', {code: 'missingValue', field: 'start'}],
  [
    '2024-12-01 11:00,later',
    {code: 'unreadableValue', field: 'end', value: 'later'},
  ],
])('skips the row %s with %j', async (row, reason) => {
  expect(await importLines([HEADER, row, NIGHT_ROW])).toMatchObject({
    intervals: [NIGHT],
    skippedRows: [{lineNumber: 2, reason}],
  });
});

it('skips a row with an empty activity', async () => {
  expect(await importLines(['type,start,end', `,${NIGHT_ROW}`])).toMatchObject({
    skippedRows: [{reason: {code: 'missingValue', field: 'activity'}}],
  });
});

it('keeps the shorter of two rows with the same start', async () => {
  expect(
    await importLines([HEADER, '2024-08-19 20:10,2024-08-20 06:00', NIGHT_ROW]),
  ).toMatchObject({intervals: [NIGHT]});
});

it('accepts rows that touch', async () => {
  expect(
    await importLines([HEADER, '2024-08-20 05:40,2024-08-20 06:00', NIGHT_ROW]),
  ).toMatchObject({intervals: [NIGHT, {startAt: '2024-08-20T05:40:00.000Z'}]});
});

it('lists skipped rows in file order', async () => {
  expect(
    await importLines([
      HEADER,
      '2024-08-02 10:00,',
      'soon,',
      '2024-08-01 10:00,',
    ]),
  ).toMatchObject({
    skippedRows: [{lineNumber: 2}, {lineNumber: 3}, {lineNumber: 4}],
  });
});

describe('with existing entries', () => {
  const existingEntries = [
    OPEN_INTERVAL,
    NIGHT,
    {startAt: '2024-01-05T10:00:00.000Z', endAt: '2024-01-05T11:00:00.000Z'},
  ];

  it.each([
    [NIGHT_ROW, {code: 'duplicate'}],
    [OPEN_ROW, {code: 'duplicate'}],
    [
      '2024-08-19 19:00,2024-08-19 20:11',
      {code: 'overlap', conflictingEntry: NIGHT},
    ],
    [
      '2024-08-20 05:39,2024-08-20 07:00',
      {code: 'overlap', conflictingEntry: NIGHT},
    ],
    [
      '2024-12-01 09:00,2024-12-01 10:00',
      {code: 'overlap', conflictingEntry: OPEN_INTERVAL},
    ],
    [
      '2024-12-01 07:00,',
      {code: 'secondOpenEntry', conflictingEntry: OPEN_INTERVAL},
    ],
  ])('skips the row %s with %j', async (row, reason) => {
    expect(await importLines([HEADER, row], {existingEntries})).toMatchObject({
      intervals: [],
      skippedRows: [{reason}],
    });
  });

  it('accepts a row that starts where an entry ends', async () => {
    expect(
      await importLines([HEADER, '2024-08-20 05:40,2024-08-20 06:00'], {
        existingEntries,
      }),
    ).toMatchObject({intervals: [{startAt: '2024-08-20T05:40:00.000Z'}]});
  });
});

describe('a recent row without an end', () => {
  it('is a sleep in progress', async () => {
    expect(await importLines([HEADER, OPEN_ROW, NIGHT_ROW])).toMatchObject({
      intervals: [NIGHT, OPEN_INTERVAL],
    });
  });

  it('is skipped in favour of a later finished row', async () => {
    expect(
      await importLines([
        HEADER,
        OPEN_ROW,
        '2024-12-01 09:00,2024-12-01 10:00',
      ]),
    ).toMatchObject({
      intervals: [{endAt: '2024-12-01T10:00:00.000Z'}],
      skippedRows: [{lineNumber: 2, reason: {code: 'overlap'}}],
    });
  });

  it('is checked against an existing entry that precedes the last finished row', async () => {
    const existingEntries = [
      {startAt: '2024-12-01T09:00:00.000Z', endAt: '2024-12-01T10:00:00.000Z'},
    ];

    expect(
      await importLines(
        [HEADER, OPEN_ROW, '2024-12-01 11:00,2024-12-01 11:00'],
        {existingEntries},
      ),
    ).toMatchObject({intervals: []});
  });
});
