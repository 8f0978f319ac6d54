import {importLines, importText, NIGHT, NIGHT_ROW} from './importLines';

it.each([
  ['an empty file', '', {code: 'emptyFile'}],
  ['white space', '\uFEFF \r\n\r\n', {code: 'emptyFile'}],
  ['a header alone', 'start,end\n', {code: 'noRows'}],
  ['a picture', '\uFFFDPNG\r\n\u001A\n\0\0\0\rIHDR', {code: 'notText'}],
  [
    'a workbook',
    'PK\u0003\u0004\u0014\0\u0006\0[Content_Types].xml',
    {code: 'notText'},
  ],
  ['invalid UTF-8', '\uFFFD', {code: 'notText'}],
  [
    'lines saved as single cells',
    `"start,end"\n"${NIGHT_ROW}"`,
    {code: 'singleColumn'},
  ],
  ['a file without a header', NIGHT_ROW, {code: 'noStartColumn'}],
  [
    'a start column alone',
    'start;note\n2024-08-19 20:10;',
    {code: 'noEndColumn'},
  ],
  [
    'a repeated start column',
    `Start,End,Start,End\n${NIGHT_ROW},,`,
    {code: 'multipleSleepsPerRow', columnName: 'Start'},
  ],
  [
    'numbered naps',
    'Date,Nap 1 start,Nap 1 end\n2024-08-19,13:00,14:00',
    {code: 'multipleSleepsPerRow', columnName: 'Nap 1 start'},
  ],
  [
    'a second numbered start',
    `Start,End,Start 2,End 2\n${NIGHT_ROW},,`,
    {code: 'multipleSleepsPerRow', columnName: 'Start 2'},
  ],
  [
    'a nap beside a night',
    'Date,Nap start,Nap end,Bedtime,Wake\n2024-08-19,13:00,14:00,20:10,5:40',
    {code: 'multipleSleepsPerRow', columnName: 'Nap start'},
  ],
  [
    'a wake time that precedes the bedtime of its row',
    'Date,Wake time,Bedtime\n2024-08-19,5:40,20:10',
    {code: 'multipleSleepsPerRow', columnName: 'Wake time'},
  ],
  ['dates and notes', 'Date,Notes\n2024-08-19,calm', {code: 'noStartColumn'}],
  ['daily totals', 'Date,Hours\n2024-08-19,13', {code: 'noStartColumn'}],
  [
    'durations without a unit',
    'Start,Duration\n2024-08-19 20:10,9',
    {code: 'unknownDurationUnit', columnName: 'Duration'},
  ],
  [
    'two child names',
    `baby,start,end\nAda,${NIGHT_ROW}\nBen,${NIGHT_ROW}`,
    {code: 'multipleChildren', childNames: ['Ada', 'Ben']},
  ],
  [
    'two child identifiers',
    `child_id,start,end\n1,${NIGHT_ROW}\n2,${NIGHT_ROW}`,
    {code: 'multipleChildren', childNames: ['1', '2']},
  ],
  [
    'a table for each child',
    `Ada’s sleep\nstart,end\n${NIGHT_ROW}\nBen’s sleep\nstart,end\n${NIGHT_ROW}`,
    {code: 'multipleTitles', titles: ['Ada’s sleep', 'Ben’s sleep']},
  ],
  [
    'feeding columns',
    'Time,Start Side,Total Duration (min)\n2024-08-19 20:10,Left,15',
    {code: 'notSleepLog', heading: 'Start Side'},
  ],
  [
    'a feeding title',
    `Nursing log\nstart,end\n${NIGHT_ROW}`,
    {code: 'notSleepLog', heading: 'Nursing log'},
  ],
  [
    'both date orders',
    'start,minutes\n19/8/24 9:00,30\n8/20/24 9:00,30',
    {
      code: 'mixedDateOrder',
      dayFirstDate: '19/8/24',
      monthFirstDate: '8/20/24',
    },
  ],
  [
    'a quote that hides later rows',
    `start,end,note\n${NIGHT_ROW},"oops\n${NIGHT_ROW},`,
    {code: 'unclosedQuote', lineNumber: 2},
  ],
])('refuses %s', async (_, csvText, error) => {
  expect(await importText(csvText)).toEqual({status: 'error', error});
});

it.each([
  ['another spelling of the name', `ZOE\u0308,${NIGHT_ROW}`],
  ['a total row', 'Total,,'],
])('does not count %s as a second child', async (_, row) => {
  expect(
    await importLines(['baby,start,end', `Zoë,${NIGHT_ROW}`, row]),
  ).toMatchObject({intervals: [NIGHT]});
});

it.each([
  ['July 2024', 'Aug 2024'],
  ['Ada, week 1', 'Ada, week 2'],
  ['Ada’s sleep log', 'Monday, August 19th'],
  ['Daytime naps', 'Night sleep'],
])(
  'does not count the titles %s and %s as two children',
  async (firstTitle, secondTitle) => {
    const result = await importLines([
      firstTitle,
      'start,end',
      '2024-07-31 13:00,2024-07-31 14:00',
      secondTitle,
      'start,end',
      NIGHT_ROW,
    ]);

    expect(result).toHaveProperty('intervals.length', 2);
  },
);

it('refuses more than 20 MB', async () => {
  expect(await importText('x'.repeat(20_000_001))).toEqual({
    status: 'error',
    error: {code: 'fileTooLarge'},
  });
});

it('refuses 100,001 rows', async () => {
  expect(
    await importText(`type,start,end\n${'Feed,1,2\n'.repeat(100_001)}`),
  ).toEqual({status: 'error', error: {code: 'tooManyRows'}});
});

it('accepts 100,000 rows, not counting the title, the header or empty rows', async () => {
  expect(
    await importText(`Log\ntype,start,end\n\n${'Feed,1,2\n'.repeat(100_000)}`),
  ).toMatchObject({ignoredRowCount: 100_000});
});
