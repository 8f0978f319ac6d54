import {
  getActivityKind,
  hasSleepWord,
  isOtherActivityColumn,
  isOtherActivityTitle,
} from './activities';
import {forEachInBatches, type OnBatchEnd} from './batches';
import {
  findColumns,
  findExtraSleepColumn,
  hasIntervalColumns,
  isRepeatedColumn,
  NO_COLUMN,
  type Columns,
} from './columns';
import {findDurationUnit, type DurationUnit} from './durations';
import {getCell, type CsvRow} from './rows';
import {normalizeName} from './text';

const SAMPLE_ROW_COUNT = 50;
const COMPARED_COLUMN_COUNT = 12;
const FREE_TEXT_COLUMN =
  /\b(notes?|comments?|tags?|details?|location|where|condition|how|method|mood|quality)\b/;
const TIME_VALUE = /^\d|\d:\d\d/;
const BEDTIME_COLUMN = /^(bed ?time|(went )?to bed)$/;
const UTC_COLUMN = /\b(utc|gmt)$/;

/** What a header says about the rows below it. Some files have one table per activity. */
type Table = {
  header: CsvRow;
  columns: Columns;
  durationUnit: DurationUnit | undefined;
  isUtc: boolean;
  /** Whether the start column is named for sleep, so that an unknown activity is a type of sleep. */
  hasSleepStart: boolean;
  /** Whether a row is a night, whose date may be that of the evening. */
  hasBedtimeColumn: boolean;
  extraSleepColumn: string | undefined;
  /** Set when the table has no activity column and is the log of another activity. */
  otherActivityHeading: string | undefined;
};

/** `title` is the nearest title above the row, or empty. */
export type TableRow = CsvRow & {table: Table; title: string};

/** A title is a row with one cell, unless that is the start of an open sleep. */
function getTitle(row: CsvRow | undefined): string {
  const texts = row?.cells.map(cell => cell.trim()).filter(Boolean) ?? [];
  const [text = ''] = texts;
  return texts.length === 1 && !TIME_VALUE.test(text) ? text : '';
}

/** Samples evenly, because some trackers group their rows by activity. */
function getSampleRows(rows: CsvRow[]): CsvRow[] {
  const step = Math.ceil((2 * rows.length) / SAMPLE_ROW_COUNT);
  // Adjacent pairs include both activities of a log that alternates between two.
  return rows.filter((_, index) => index % step < 2);
}

/**
 * Finds an activity column of any name: most of its values are activities.
 * In a sleep log one must be sleep, or the column says how the baby was settled.
 */
function inferActivityColumn(
  header: CsvRow,
  sampleRows: CsvRow[],
  isSleepLog: boolean,
): number {
  // Titles and repeated headers have no time, and do not count.
  const dataRows = sampleRows.filter(row =>
    row.cells.some(cell => TIME_VALUE.test(cell)),
  );
  return header.cells.findIndex((name, columnIndex) => {
    if (TIME_VALUE.test(name) || FREE_TEXT_COLUMN.test(normalizeName(name))) {
      return false;
    }
    const activities = dataRows
      .map(row => getCell(row, columnIndex))
      .filter(text => getActivityKind(text) !== 'unknown');
    const hasOtherActivity = activities.some(
      text => getActivityKind(text) === 'other',
    );
    return (
      activities.length > dataRows.length / 2 &&
      (activities.some(hasSleepWord) || (!isSleepLog && hasOtherActivity))
    );
  });
}

function createTable(
  header: CsvRow,
  title: string,
  sampleRows: CsvRow[],
): Table {
  const columns = findColumns(header.cells);
  const isSleepLog = [title, ...header.cells].some(hasSleepWord);
  // A repeated name, such as `Event`, lists details of the sleep and not its activity.
  if (
    columns.activity === NO_COLUMN ||
    isRepeatedColumn(header.cells, columns.activity)
  ) {
    columns.activity = inferActivityColumn(header, sampleRows, isSleepLog);
  }
  if (columns.child === columns.activity) {
    columns.child = NO_COLUMN;
  }
  const startName = getCell(header, columns.start);
  const otherActivityHeading = isOtherActivityTitle(title)
    ? title
    : header.cells.find(isOtherActivityColumn)?.trim();
  return {
    header,
    columns,
    durationUnit: findDurationUnit(getCell(header, columns.duration)),
    isUtc: UTC_COLUMN.test(normalizeName(startName)),
    hasSleepStart: hasSleepWord(startName),
    hasBedtimeColumn: header.cells.some(name =>
      BEDTIME_COLUMN.test(normalizeName(name)),
    ),
    extraSleepColumn: findExtraSleepColumn(header.cells, columns),
    otherActivityHeading:
      columns.activity === NO_COLUMN && !isSleepLog
        ? otherActivityHeading
        : undefined,
  };
}

/** Some trackers repeat the header above every row, with other trailing columns each time. */
function isRepeatedHeader(row: CsvRow, {header}: Table): boolean {
  for (let index = 0; index < COMPARED_COLUMN_COUNT; index += 1) {
    if (getCell(row, index) !== getCell(header, index)) {
      return false;
    }
  }
  return true;
}

function isHeader(row: CsvRow, table: Table): boolean {
  const {start, end, duration} = table.columns;
  const startCell = getCell(row, start);
  // These two tests spare data rows the much slower column search.
  const hasTimeValue = /\d/.test(
    startCell || getCell(row, end) || getCell(row, duration),
  );
  if (hasTimeValue || !/[a-z]/i.test(row.cells.join(''))) {
    return false;
  }
  // A table without intervals, such as one of bottles, shares only the name of the start column.
  return (
    startCell === getCell(table.header, start) ||
    hasIntervalColumns(findColumns(row.cells))
  );
}

/** Returns the data rows, each with the table of the nearest header above it. */
export async function assignTables(
  rows: CsvRow[],
  headerIndex: number,
  onBatchEnd: OnBatchEnd,
): Promise<TableRow[]> {
  const header = rows[headerIndex];
  if (!header) {
    throw new RangeError(
      `headerIndex must be below ${rows.length}, got ${headerIndex}`,
    );
  }
  const bodyRows = rows.slice(headerIndex + 1);
  const tableRows: TableRow[] = [];
  let lastTitle = getTitle(rows[headerIndex - 1]);
  let table = createTable(header, lastTitle, getSampleRows(bodyRows));

  await forEachInBatches(
    bodyRows,
    (row, index) => {
      const isRepeated = isRepeatedHeader(row, table);
      if (!isRepeated && !isHeader(row, table)) {
        tableRows.push({
          lineNumber: row.lineNumber,
          cells: row.cells,
          table,
          title: lastTitle,
        });
        return;
      }
      const title = getTitle(bodyRows[index - 1]);
      if (title !== '' && tableRows.at(-1)?.table === table) {
        // The title was appended as a row of the table above.
        tableRows.pop();
      }
      lastTitle = title || lastTitle;
      // Under a title that names no activity, such as a month, the same table continues.
      if (!isRepeated || getActivityKind(title) !== 'unknown') {
        const sampleRows = bodyRows.slice(
          index + 1,
          index + 1 + SAMPLE_ROW_COUNT,
        );
        table = createTable(row, title, sampleRows);
      }
    },
    onBatchEnd,
  );
  return tableRows;
}
