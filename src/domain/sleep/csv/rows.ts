import Papa from 'papaparse';

import type {OnBatchEnd} from './batches';
import {
  findColumns,
  findExtraSleepColumn,
  hasIntervalColumns,
  NO_COLUMN,
} from './columns';
import {
  createFailure,
  MAX_IMPORT_ROW_COUNT,
  type ImportError,
  type ImportFailure,
} from './importResult';

const DELIMITERS = [',', ';', '\t', '|'];
const CHUNK_LENGTH = 65_536;
const HEADER_SEARCH_ROW_COUNT = 30;
/** A NUL, or a file signature: a PDF's, or one that is not valid UTF-8. */
const BINARY_CONTENT = /\0|^%PDF|^\uFFFD/;

export type CsvRow = {lineNumber: number; cells: string[]};

type Dialect = {delimiter: string; newline: '\n' | '\r'; headerIndex: number};

export function getCell(row: CsvRow, columnIndex: number): string {
  return columnIndex === NO_COLUMN
    ? ''
    : (row.cells[columnIndex]?.trim() ?? '');
}

function hasContent(cells: string[]): boolean {
  return cells.some(cell => cell.trim() !== '');
}

/** Returns the reason why none of `candidates` is a header. */
function describeMissingHeader(candidates: string[][]): ImportError {
  let hasStartColumn = false;
  for (const cells of candidates) {
    if (hasIntervalColumns(findColumns(cells[0]?.split(/[,;]/) ?? []))) {
      return {code: 'singleColumn'};
    }
    const columns = findColumns(cells);
    const columnName = findExtraSleepColumn(cells, columns);
    if (columnName && columns.start !== NO_COLUMN) {
      return {code: 'multipleSleepsPerRow', columnName};
    }
    hasStartColumn ||= columns.start !== columns.startDate;
  }
  return {code: hasStartColumn ? 'noEndColumn' : 'noStartColumn'};
}

/** Selects the delimiter that yields a header. Papa's own detection fails below a title. */
function findDialect(csvText: string): Dialect | ImportFailure {
  const sample = csvText.slice(0, CHUNK_LENGTH);
  // LF also splits CRLF and mixed line endings, because cells are trimmed.
  const newline = sample.includes('\n') ? '\n' : '\r';
  const candidates: string[][] = [];

  for (const delimiter of DELIMITERS) {
    const rows = Papa.parse<string[]>(sample, {delimiter, newline})
      .data.filter(hasContent)
      .slice(0, HEADER_SEARCH_ROW_COUNT);
    if (rows.length === 0) {
      return createFailure({code: 'emptyFile'});
    }
    const headerIndex = rows.findIndex(cells =>
      hasIntervalColumns(findColumns(cells)),
    );
    if (headerIndex !== -1) {
      return {delimiter, newline, headerIndex};
    }
    candidates.push(...rows);
  }

  return createFailure(
    BINARY_CONTENT.test(sample)
      ? {code: 'notText'}
      : describeMissingHeader(candidates),
  );
}

/** Returns the non-empty rows of the file, and the index of the first header among them. */
export async function parseRows(
  csvText: string,
  onBatchEnd: OnBatchEnd,
): Promise<{rows: CsvRow[]; headerIndex: number} | ImportFailure> {
  const dialect = findDialect(csvText);
  if ('error' in dialect) {
    return dialect;
  }
  const {delimiter, newline, headerIndex} = dialect;
  const rows: CsvRow[] = [];
  let lineNumber = 1;

  function appendRows(chunk: Papa.ParseResult<string[]>): ImportError | null {
    const malformedIndexes = new Set(chunk.errors.map(error => error.row));
    for (const [index, cells] of chunk.data.entries()) {
      const text = cells.join('');
      const content = text.trim();
      if (malformedIndexes.has(index) && content.includes(newline)) {
        return {code: 'unclosedQuote', lineNumber};
      }
      if (content !== '') {
        rows.push({lineNumber, cells});
      }
      lineNumber += text.split(newline).length;
    }
    const dataRowCount = rows.length - headerIndex - 1;
    return dataRowCount > MAX_IMPORT_ROW_COUNT ? {code: 'tooManyRows'} : null;
  }

  return new Promise((resolve, reject) => {
    // Papa streams strings too, but its types allow `chunk` only in a file's configuration.
    const config: Papa.ParseConfig<string[]> &
      Pick<Papa.ParseLocalConfig<string[]>, 'chunk' | 'chunkSize'> = {
      delimiter,
      newline,
      chunkSize: CHUNK_LENGTH,
      chunk: (chunk, parser) => {
        const error = appendRows(chunk);
        if (error) {
          resolve(createFailure(error));
          parser.abort();
          return;
        }
        parser.pause();
        onBatchEnd(chunk.meta.cursor / csvText.length)
          .then(() => parser.resume())
          .catch(reject);
      },
      complete: () => resolve({rows, headerIndex}),
    };
    Papa.parse(csvText, config);
  });
}
