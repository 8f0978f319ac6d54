import {importLines, NIGHT, NIGHT_ROW, ONLY_NIGHT} from './importLines';

describe('tracker layouts', () => {
  it.each([
    [
      'Huckleberry',
      '"Type","Start","End","Duration","Start Condition","Start Location","End Condition","Notes"',
      '"Sleep","2024-08-19 20:10","2024-08-20 05:40","09:29",,,,"warm, windy"',
    ],
    [
      'Baby Tracker, month first',
      'Baby,Time,Duration(minutes),Note',
      'Ada,"8/19/24, 20:10",570',
    ],
    [
      'Baby Tracker, day first',
      'Baby,Time,Duration (min),Note',
      'Ada,19/8/24 8:10\u202Fpm,570,',
    ],
    [
      'Baby Connect',
      'Date and Time,End Time,Duration (min),Activity,Quantity,Extra data,Text,Notes,Caregiver',
      '8/19/24 8:10 PM,8/20/24 5:40 AM,569,Sleep,,,,,Sam',
    ],
    [
      'Glow Baby',
      'Begin time,End time',
      '08/19/2024 8:10:00 PM,08/20/2024 5:40:00 AM',
    ],
    [
      'Hatch',
      '"Baby Name","Start Time","End Time","Activity","Amount","Percentile","Duration","Info","Notes",',
      '"Ada","08/19/2024 20:10 PM","08/20/2024 5:40 AM","Sleep","","","","","",',
    ],
    [
      'Baby Buddy',
      'id,child_id,child_first_name,child_last_name,start,end,nap,notes,tags',
      '7,2,Ada,Lane,2024-08-19 20:10:00,2024-08-20 05:40:00,0,"a ""good"" night",',
    ],
    [
      'Plees Tracker',
      'sid,start,stop,rating,comment',
      '9,1724098200000,1724132400000,3,',
    ],
    [
      'Snoo',
      'start_time,end_time,duration,asleep,soothing',
      '2024-08-19T20:10:00,2024-08-20T05:40:00,34200,34000,200',
    ],
    [
      'Nara Baby',
      'Type,Profile Name,Start Date/time,Start Date/time (Epoch),[Pump] Duration (Seconds),[Sleep] Duration (Seconds)',
      'Sleep,Ada,2024-08-19 13:10:00,1724098200000,,34200',
    ],
    [
      'Fitbit',
      'Start Time,End Time,Minutes Asleep,Minutes Awake',
      '"2024-08-19 8:10PM","2024-08-20 5:40AM","540","30"',
    ],
    [
      'Apple Health',
      'type,startDate,endDate,value',
      'HKCategoryTypeIdentifierSleepAnalysis,2024-08-19 22:10:00 +0200,2024-08-20 07:40:00 +0200,HKCategoryValueSleepAnalysisAsleepCore',
    ],
    [
      'a date column for both times',
      'Date,Fell asleep,Woke up',
      '2024-08-19,8:10 PM,5:40 AM',
    ],
    [
      'a date column for each time',
      'Start Date,Start Time,End Date,End Time',
      '19/08/2024,20:10,20/08/2024,05:40',
    ],
    [
      'a UTC offset column',
      'Start,End,UTC offset',
      '2024-08-19 22:10,2024-08-20 07:40,+02:00',
    ],
    [
      'a bedtime and a later sleep onset',
      'Date,Bedtime,Asleep at,Woke at',
      '2024-08-19,19:45,20:10,5:40',
    ],
    [
      'an awake column as the end',
      'Date,Asleep,Awake',
      '2024-08-19,20:10,5:40',
    ],
    [
      'a duration beside the time spent awake',
      'Date,Start,Duration,Awake time',
      '2024-08-19,20:10,9:30,2:15',
    ],
    ['the columns Down and Up', 'Date,Down,Up', '2024-08-19,20:10,5:40'],
    [
      'an unknown type under a sleep start',
      'Sleep start,Sleep end,Type',
      `${NIGHT_ROW},Crib`,
    ],
    [
      'a status that describes the waking',
      'Start,End,Status',
      `${NIGHT_ROW},Woke up crying`,
    ],
    ['German column names', 'Datum;Beginn;Ende', '19.08.2024;20:10;05:40'],
  ])('reads %s', async (_, header, row) => {
    expect(await importLines([header, row])).toEqual(ONLY_NIGHT);
  });

  it('reads a header that repeats above every row', async () => {
    const result = await importLines([
      'Id,Tz,From,To,Hours,Event,Event',
      '"1","Etc/UTC","19. 08. 2024 20:10","20. 08. 2024 5:40","9.500","DEEP_START","DEEP_END"',
      'Id,Tz,From,To,Hours,Event,Event',
      '"2","Etc/UTC","20. 08. 2024 9:00","20. 08. 2024 10:00","1.000"',
    ]);

    expect(result).toMatchObject({
      intervals: [NIGHT, {startAt: '2024-08-20T09:00:00.000Z'}],
      skippedRows: [],
    });
  });
});

describe('activities', () => {
  it.each([
    'Sleep',
    'NAP',
    'Night',
    'Night sleep',
    'long_sleep',
    'Nap 2',
    'Catnap',
    'Morning',
    'Nap after feed',
  ])('imports the activity %s', async activity => {
    expect(
      await importLines(['Type,Start,End', `${activity},${NIGHT_ROW}`]),
    ).toEqual(ONLY_NIGHT);
  });

  it.each([
    'Feed',
    'Nappy',
    'Night waking',
    'Bedtime routine',
    'Failed nap',
    'No nap',
    'Weight',
  ])('ignores the activity %s', async activity => {
    expect(
      await importLines(['Type,Start,End', `${activity},${NIGHT_ROW}`]),
    ).toMatchObject({intervals: [], skippedRows: [], ignoredRowCount: 1});
  });

  it.each([
    [
      'an activity column of an unknown name',
      [
        'Label,Start,End',
        'Bottle,2024-08-19 19:00,2024-08-19 19:20',
        `Sleep,${NIGHT_ROW}`,
      ],
    ],
    [
      'an awake stage',
      [
        'Stage,Start,End',
        'Awake,2024-08-19 19:00,2024-08-19 19:20',
        `Deep,${NIGHT_ROW}`,
      ],
    ],
    [
      'a feeding table above the sleep table',
      [
        'Start,End,Amount',
        '2024-08-19 19:00,2024-08-19 19:20,90',
        'Start,End',
        NIGHT_ROW,
      ],
    ],
    [
      'a titled feeding table with the same header',
      [
        'Sleep',
        'Start,End',
        NIGHT_ROW,
        '',
        'Feeds',
        'Start,End',
        '2024-08-19 19:00,2024-08-19 19:20',
      ],
    ],
    [
      'its header repeated below a month',
      [
        'Label,Start,End',
        `Sleep,${NIGHT_ROW}`,
        'September',
        'Label,Start,End',
        'Bottle,2024-09-01 19:00,2024-09-01 19:20',
      ],
    ],
    [
      'a table without intervals',
      [
        'Time,Duration (min)',
        '2024-08-19 20:10,570',
        'Time,Weight',
        '2024-08-19 19:00,7',
      ],
    ],
  ])(
    'ignores the row that is not sleep in a file with %s',
    async (_, lines) => {
      expect(await importLines(lines)).toEqual({
        ...ONLY_NIGHT,
        ignoredRowCount: 1,
      });
    },
  );

  it('continues a sleep log that counts feeds below the title of a month', async () => {
    const result = await importLines([
      'Sleep diary',
      'Start,End,Feeds',
      '2024-07-31 20:00,2024-08-01 06:00,1',
      'August',
      'Start,End,Feeds',
      `${NIGHT_ROW},2`,
    ]);

    expect(result).toMatchObject({
      intervals: [{startAt: '2024-07-31T20:00:00.000Z'}, NIGHT],
    });
  });

  it('does not take a column of times of day as the activity', async () => {
    const result = await importLines([
      'Start,End,Period',
      '2024-08-19 09:00,2024-08-19 10:00,Morning',
      '2024-08-19 12:00,2024-08-19 13:00,Midday',
      `${NIGHT_ROW},Night`,
    ]);

    expect(result).toHaveProperty('intervals.length', 3);
  });

  it('reads a titled sleep log that also counts feeds', async () => {
    expect(
      await importLines(['Sleep diary', 'Start,End,Feeds', `${NIGHT_ROW},2`]),
    ).toEqual(ONLY_NIGHT);
  });
});
