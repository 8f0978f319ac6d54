import {
  MAX_IMPORT_BYTE_COUNT,
  MAX_IMPORT_ROW_COUNT,
  type ImportError,
  type SkipReason,
} from '../domain/sleep/importSleepCsv';
import {formatCount} from './formatCount';
import {formatEntryError} from './formatEntryError';

const MAX_LISTED_NAME_COUNT = 3;

function formatNames(names: string[]): string {
  const list = names.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  return names.length > MAX_LISTED_NAME_COUNT ? `${list}, …` : list;
}

export function formatImportError(error: ImportError): string {
  switch (error.code) {
    case 'emptyFile':
      return 'This file is empty.';
    case 'noRows':
      return 'This file is empty below its column names.';
    case 'notText':
      return 'This isn’t a CSV text file. Pictures and PDFs can’t be imported. If it’s a spreadsheet, save it as CSV UTF-8 first.';
    case 'fileTooLarge':
      return `This file is larger than ${MAX_IMPORT_BYTE_COUNT / 1e6} MB. Split it into smaller files.`;
    case 'tooManyRows':
      return `This file has more than ${formatCount(MAX_IMPORT_ROW_COUNT, 'row', 'rows')}. Split it into smaller files.`;
    case 'singleColumn':
      return 'Everything in this file is in one column. Use the original export, or split it with your spreadsheet’s “Text to Columns”.';
    case 'noStartColumn':
      return 'This file has no start column. Name the column “Start”.';
    case 'noEndColumn':
      return 'This file has no end or duration column. Name the column “End” or “Duration (min)”.';
    case 'multipleSleepsPerRow':
      return `This file has more than one sleep in a row (see “${error.columnName}”). Give each sleep its own row, with “Start” and then “End”.`;
    case 'unknownDurationUnit':
      return `The column “${error.columnName}” doesn’t give its unit. Add it to the name, as in “Duration (min)”.`;
    case 'multipleChildren':
      return `This file has more than one child (${formatNames(error.childNames)}). Export one child at a time.`;
    case 'multipleTitles':
      return `This file has separate tables (${formatNames(error.titles)}), which may be more than one child. Import one at a time or, if they’re the same child, delete the titles.`;
    case 'notSleepLog':
      return `This doesn’t look like a sleep log, because it has “${error.heading}” in its headings. If it is one, name its start column “Sleep start”.`;
    case 'mixedDateOrder':
      return `This file mixes day-first dates (${error.dayFirstDate}) with month-first dates (${error.monthFirstDate}). Write them all the same way.`;
    case 'unclosedQuote':
      return `Line ${error.lineNumber} opens a quotation mark and never closes it.`;
  }
}

export function formatSkipReason(
  reason: SkipReason,
  formatTime: (instant: string) => string,
): string {
  switch (reason.code) {
    case 'duplicate':
      return 'This sleep is already in your log.';
    case 'missingValue':
      return `The ${reason.field} is missing.`;
    case 'missingMeridiem':
      return `The ${reason.field} time needs AM or PM.`;
    case 'ambiguousBedtimeDate':
      return 'A bedtime after midnight could be on this date or the next. Write it like “2025-05-14 00:30”.';
    case 'unknownTimeZone':
      return `The time zone “${reason.value}” can’t be read. Write it like “+02:00” or “Europe/Berlin”, or leave it empty for this phone’s.`;
    case 'unreadableValue': {
      const example =
        reason.field === 'duration' ? '1 h 30 min' : '2025-05-13 19:30';
      return `The ${reason.field} “${reason.value}” can’t be read. Write it like “${example}”.`;
    }
    default:
      return formatEntryError(reason, formatTime);
  }
}
