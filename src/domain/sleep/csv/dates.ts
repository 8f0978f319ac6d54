import {isValid} from 'date-fns/isValid';
import {parse} from 'date-fns/parse';

import type {DateOrder} from './importResult';

/** `yearFirst` is for two-digit years, and is only ever determined from the file. */
export type FieldOrder = DateOrder | 'yearFirst';

/** date-fns patterns by the shape of the normalized text, and by field order where it matters. */
const DATE_FORMATS: {shape: RegExp; order?: FieldOrder; pattern: string}[] = [
  {shape: /^\d{4} \d+ \d+$/, pattern: 'yyyy M d'},
  {shape: /^\d+ \d+ \d{4}$/, order: 'monthFirst', pattern: 'M d yyyy'},
  {shape: /^\d+ \d+ \d{4}$/, order: 'dayFirst', pattern: 'd M yyyy'},
  {shape: /^\d+ \d+ \d\d$/, order: 'monthFirst', pattern: 'M d yy'},
  {shape: /^\d+ \d+ \d\d$/, order: 'dayFirst', pattern: 'd M yy'},
  {shape: /^\d\d \d+ \d+$/, order: 'yearFirst', pattern: 'yy M d'},
  {shape: /^\d+ [a-z]{3,} \d{4}$/, pattern: 'd MMMM yyyy'},
  {shape: /^\d{4} [a-z]{3,} \d+$/, pattern: 'yyyy MMMM d'},
  {shape: /^\d+ [a-z]{3,} \d\d$/, pattern: 'd MMMM yy'},
  {shape: /^[a-z]{3,} \d+ \d{4}$/, pattern: 'MMMM d yyyy'},
  {shape: /^[a-z]{3,} \d+ \d\d$/, pattern: 'MMMM d yy'},
];

/** A date column that was stored as a timestamp. */
const MIDNIGHT_SUFFIX = /[\st]0?0:00(:00)?$/;
/** Spreadsheets and databases give a time without a date the year 1899, 1900 or 1970. */
const MAX_PLACEHOLDER_YEAR = 1970;
const FILLER_WORDS = /\b((mon|tue|wed|thu|fri|sat|sun)[a-z]*|at|of)\b/g;

/** Reduces a date to its three fields: `Tue, Sept 2nd, 2025` becomes `sep 2 2025`. */
export function normalizeDate(dateText: string): string {
  return dateText
    .toLowerCase()
    .replace(MIDNIGHT_SUFFIX, '')
    .replace(FILLER_WORDS, '')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .replace(/\bsept\b/, 'sep')
    .replace(/[\s,./-]+/g, ' ')
    .trim();
}

/** Returns the start of the local day, or null if `dateText` is not a calendar date. */
export function parseDate(
  dateText: string,
  fieldOrder: FieldOrder,
  nowMs: number,
): Date | null {
  const text = normalizeDate(dateText);
  const format = DATE_FORMATS.find(
    ({shape, order = fieldOrder}) => order === fieldOrder && shape.test(text),
  );
  if (!format) {
    return null;
  }
  const date = parse(text, format.pattern, nowMs);
  return isValid(date) && date.getFullYear() > MAX_PLACEHOLDER_YEAR
    ? date
    : null;
}
