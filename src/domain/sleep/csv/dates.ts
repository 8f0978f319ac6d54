import {parse} from 'date-fns/parse';

import type {DateOrder} from './importResult';

/** date-fns patterns by the shape of the normalized text. `dayFirstPattern` is set where the order matters. */
const DATE_FORMATS = [
  {shape: /^\d{4} \d+ \d+$/, pattern: 'yyyy M d'},
  {shape: /^\d+ \d+ \d{4}$/, pattern: 'M d yyyy', dayFirstPattern: 'd M yyyy'},
  {shape: /^\d+ \d+ \d\d$/, pattern: 'M d yy', dayFirstPattern: 'd M yy'},
  {shape: /^\d+ [a-z]{3,} \d{4}$/, pattern: 'd MMMM yyyy'},
  {shape: /^\d{4} [a-z]{3,} \d+$/, pattern: 'yyyy MMMM d'},
  {shape: /^\d+ [a-z]{3,} \d\d$/, pattern: 'd MMMM yy'},
  {shape: /^[a-z]{3,} \d+ \d{4}$/, pattern: 'MMMM d yyyy'},
  {shape: /^[a-z]{3,} \d+ \d\d$/, pattern: 'MMMM d yy'},
];

/** Trackers write both yy-MM-dd and dd-MM-yy, which no value distinguishes. */
const AMBIGUOUS_YEAR = /^\d\d-\d\d-\d\d$/;
const FILLER_WORDS = /\b((mon|tue|wed|thu|fri|sat|sun)[a-z]*|at|of)\b/g;

/** Reduces a date to its three fields: `Tue, Sept 2nd, 2025` becomes `sep 2 2025`. */
export function normalizeDate(dateText: string): string {
  return dateText
    .toLowerCase()
    .replace(FILLER_WORDS, '')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .replace(/\bsept\b/, 'sep')
    .replace(/[\s,./-]+/g, ' ')
    .trim();
}

/** Returns the start of the local day, or null if `dateText` is not a calendar date. */
export function parseDate(
  dateText: string,
  dateOrder: DateOrder,
  nowMs: number,
): Date | null {
  const text = normalizeDate(dateText);
  const format = DATE_FORMATS.find(({shape}) => shape.test(text));
  if (!format || AMBIGUOUS_YEAR.test(dateText)) {
    return null;
  }
  const {pattern, dayFirstPattern = pattern} = format;
  const date = parse(
    text,
    dateOrder === 'dayFirst' ? dayFirstPattern : pattern,
    nowMs,
  );
  return Number.isNaN(date.getTime()) ? null : date;
}
