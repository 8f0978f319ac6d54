import {exportSleepCsv} from '../../../../src/domain/sleep/exportSleepCsv';
import {setTimeZone, TIME_ZONES} from '../../../support/timeZone';
import {importLines, importText} from './importLines';

const TAPPED = {
  startAt: '2024-08-19T20:10:07.123Z',
  endAt: '2024-08-20T05:40:21.009Z',
};
const IN_REPEATED_BERLIN_HOUR = {
  startAt: '2024-10-27T00:45:00.000Z',
  endAt: '2024-10-27T01:15:00.000Z',
};
const OPEN = {startAt: '2024-12-01T11:00:00.500Z', endAt: null};
const ENTRIES = [TAPPED, IN_REPEATED_BERLIN_HOUR, OPEN];

it('writes local times with their offsets, sorted by start', async () => {
  setTimeZone('Europe/Berlin');

  const csvText = await exportSleepCsv([OPEN, TAPPED, IN_REPEATED_BERLIN_HOUR]);

  expect(csvText.split('\r\n')).toEqual([
    'Start,End,Duration (min)',
    '2024-08-19 22:10:07.123 (UTC+02:00),2024-08-20 07:40:21.009 (UTC+02:00),570',
    '2024-10-27 02:45:00.000 (UTC+02:00),2024-10-27 02:15:00.000 (UTC+01:00),30',
    '2024-12-01 12:00:00.500 (UTC+01:00),,',
    '',
  ]);
});

it('writes an offset of zero as a number', async () => {
  expect(await exportSleepCsv([OPEN])).toContain(
    '2024-12-01 11:00:00.500 (UTC+00:00)',
  );
});

it.each(TIME_ZONES)(
  'restores the instants exported in %s in another time zone',
  async timeZone => {
    setTimeZone(timeZone);
    const csvText = await exportSleepCsv(ENTRIES);
    setTimeZone('Asia/Kathmandu');

    expect(await importText(csvText)).toMatchObject({
      intervals: ENTRIES,
      skippedRows: [],
    });
  },
);

it('adds nothing to the log that it was exported from', async () => {
  const csvText = await exportSleepCsv(ENTRIES);

  expect(await importText(csvText, {existingEntries: ENTRIES})).toMatchObject({
    intervals: [],
  });
});

it('restores the instants after a spreadsheet changed the delimiter, quotes and numbers', async () => {
  const result = await importLines([
    '\uFEFF"Start";"End";"Duration (min)";',
    '"2024-08-19 22:10:07.123 (UTC+02:00)";"2024-08-20 07:40:21.009 (UTC+02:00)";570,00;',
    ';;;',
  ]);

  expect(result).toMatchObject({intervals: [TAPPED], skippedRows: []});
});
