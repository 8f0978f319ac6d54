import {findOtherActivityHeading, getActivityKind} from './activities';
import {forEachInBatches, type OnBatchEnd} from './batches';
import {
  findColumns,
  hasIntervalColumns,
  NO_COLUMN,
  type Columns,
} from './columns';
import {findDurationUnit, type DurationUnit} from './durations';
import {getCell, type CsvRow} from './rows';
import {normalizeName} from './text';

const ACTIVITY_SAMPLE_ROW_COUNT = 50;
const FREE_TEXT_COLUMN = /\b(notes?|comments?|tags?|details?|location)\b/;
const UTC_COLUMN = /\b(utc|gmt)$/;

/** What a header says about the rows below it. Some files have one table per activity. */
export type Table = {
  header: CsvRow;
  columns: Columns;
  durationUnit: DurationUnit | undefined;
  isUtc: boolean;
  /** Set when the table has no activity column and is the log of another activity. */
  otherActivityHeading: string | undefined;
};

export type TableRow = CsvRow & {table: Table};

function getTitle(row: CsvRow | undefined): string {
  const texts = row?.cells.map(cell => cell.trim()).filter(Boolean) ?? [];
  return texts.length === 1 ? texts.join('') : '';
}

/** Finds an activity column of any name: most of its values are activities, and one is sleep. */
function inferActivityColumn(header: CsvRow, sampleRows: CsvRow[]): number {
  return header.cells.findIndex((name, columnIndex) => {
    if (FREE_TEXT_COLUMN.test(normalizeName(name))) {
      return false;
    }
    const kinds = sampleRows
      .map(row => getActivityKind(getCell(row, columnIndex)))
      .filter(kind => kind !== 'unknown');
    return kinds.includes('sleep') && kinds.length > sampleRows.length / 2;
  });
}

function createTable(
  header: CsvRow,
  title: string,
  sampleRows: CsvRow[],
): Table {
  const columns = findColumns(header.cells);
  if (columns.activity === NO_COLUMN) {
    columns.activity = inferActivityColumn(header, sampleRows);
  }
  if (columns.child === columns.activity) {
    columns.child = NO_COLUMN;
  }
  return {
    header,
    columns,
    durationUnit: findDurationUnit(getCell(header, columns.duration)),
    isUtc: UTC_COLUMN.test(normalizeName(getCell(header, columns.start))),
    otherActivityHeading:
      columns.activity === NO_COLUMN
        ? findOtherActivityHeading(header.cells, title)
        : undefined,
  };
}

function isHeader(row: CsvRow, currentTable: Table): boolean {
  // The digit test spares data rows the much slower column search.
  return (
    !/\d/.test(getCell(row, currentTable.columns.start)) &&
    hasIntervalColumns(findColumns(row.cells))
  );
}

/** Returns the data rows, each with the table of the nearest header above it. */
export async function assignTables(
  rows: CsvRow[],
  headerIndex: number,
  onBatchEnd: OnBatchEnd,
): Promise<TableRow[]> {
  const tableRows: TableRow[] = [];
  let previousRow = rows[headerIndex - 1];
  let table: Table | undefined;

  await forEachInBatches(
    rows.slice(headerIndex),
    row => {
      if (!table) {
        const sampleRows = rows.slice(
          headerIndex + 1,
          headerIndex + 1 + ACTIVITY_SAMPLE_ROW_COUNT,
        );
        table = createTable(row, getTitle(previousRow), sampleRows);
      } else if (isHeader(row, table)) {
        const title = getTitle(previousRow);
        if (title !== '') {
          tableRows.pop();
        }
        table = createTable(row, title, []);
      } else {
        tableRows.push({lineNumber: row.lineNumber, cells: row.cells, table});
      }
      previousRow = row;
    },
    onBatchEnd,
  );
  return tableRows;
}
