import type {SleepInterval} from '../sleepEntry';
import type {EntryError} from '../validateEntry';

export const MAX_IMPORT_BYTE_COUNT = 20_000_000;
export const MAX_IMPORT_ROW_COUNT = 100_000;

export type DateOrder = 'dayFirst' | 'monthFirst';

export type SkipReason =
  | EntryError
  /** An existing entry has the same start and end. */
  | {code: 'duplicate'}
  | {code: 'missingValue'; field: 'start' | 'activity'}
  /** The time has no AM or PM, and the file does not use the 24 h clock. */
  | {code: 'missingMeridiem'; field: 'start' | 'end'}
  /** A bedtime after midnight may be listed under its own date or under the evening's. */
  | {code: 'ambiguousBedtimeDate'}
  /** `value` is neither a UTC offset nor an IANA name. */
  | {code: 'unknownTimeZone'; value: string}
  | {
      code: 'unreadableValue';
      field: 'start' | 'end' | 'duration';
      value: string;
    };

/** `lineNumber` is the 1-based line of the file on which the row starts. */
export type SkippedRow = {lineNumber: number; reason: SkipReason};

export type ImportError =
  | {code: 'emptyFile'}
  /** The file has no row below its header. */
  | {code: 'noRows'}
  /** A picture, a spreadsheet's own format, or text that is not UTF-8. */
  | {code: 'notText'}
  | {code: 'fileTooLarge'}
  | {code: 'tooManyRows'}
  /** A spreadsheet opened the file with another delimiter, and saved each line as one quoted cell. */
  | {code: 'singleColumn'}
  | {code: 'noStartColumn'}
  /** The file has neither an end nor a duration column. */
  | {code: 'noEndColumn'}
  | {code: 'multipleSleepsPerRow'; columnName: string}
  /** Durations are bare numbers, and `columnName` has no unit. */
  | {code: 'unknownDurationUnit'; columnName: string}
  | {code: 'multipleChildren'; childNames: string[]}
  /** The titles of the sleep tables may be the names of children. */
  | {code: 'multipleTitles'; titles: string[]}
  /** `heading` is the column name or title that belongs to another activity. */
  | {code: 'notSleepLog'; heading: string}
  | {code: 'mixedDateOrder'; dayFirstDate: string; monthFirstDate: string}
  /** The quote opened on `lineNumber` would merge the following rows into one cell. */
  | {code: 'unclosedQuote'; lineNumber: number};

export type ImportSuccess = {
  status: 'success';
  /** Sorted by start. */
  intervals: SleepInterval[];
  /** Sorted by line number. */
  skippedRows: SkippedRow[];
  /** The number of rows of other activities. */
  ignoredRowCount: number;
};

export type DateOrderRequest = {status: 'needsDateOrder'; sampleDate: string};

export type ImportFailure = {status: 'error'; error: ImportError};

export type ImportResult = ImportSuccess | DateOrderRequest | ImportFailure;

export function createFailure(error: ImportError): ImportFailure {
  return {status: 'error', error};
}
