import {importLines, importText, NIGHT_ROW, ONLY_NIGHT} from './importLines';

it.each([
  ['semicolons', 'start;end\n2024-08-19 20:10;2024-08-20 05:40'],
  ['tabs', 'start\tend\n2024-08-19 20:10\t2024-08-20 05:40'],
  ['a byte order mark', `\uFEFF"start","end"\n${NIGHT_ROW}`],
  ['CRLF', `"start","end"\r\n${NIGHT_ROW}\r\n`],
  ['CR', `start,end\r${NIGHT_ROW}\r`],
  ['mixed line endings', `start,end\r\n${NIGHT_ROW}\n`],
  ['an upper-case header', `START TIME,END TIME\n${NIGHT_ROW}`],
  ['a mixed-case header', `stArt,eNd\n${NIGHT_ROW}`],
  ['empty rows', `\n,\nstart,end\n\n , \n${NIGHT_ROW}\n,\n`],
  [
    'a title',
    'Ada, August, 2024\n\nstart;end\n2024-08-19 20:10;2024-08-20 05:40',
  ],
  [
    'a title that names a feeding app',
    `Exported from Feed Baby\nstart,end\n${NIGHT_ROW}`,
  ],
  ['padded cells', ' start , end \n 2024-08-19 20:10 , 2024-08-20 05:40 '],
  [
    'unescaped quotes in a note',
    `start,end,note\n${NIGHT_ROW},"a "good" night"\n`,
  ],
])('reads a file with %s', async (_, csvText) => {
  expect(await importText(csvText)).toEqual(ONLY_NIGHT);
});

it('counts titles, empty rows and line breaks inside cells in a line number', async () => {
  const result = await importLines([
    'Log',
    'start,end,note',
    '',
    `${NIGHT_ROW},"two`,
    'lines"',
    'soon,,',
  ]);

  expect(result).toMatchObject({skippedRows: [{lineNumber: 6}]});
});
