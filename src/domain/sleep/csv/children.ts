import {getActivityKind} from './activities';
import type {ImportError} from './importResult';

const WORD_SEPARATOR = /[\s\d.,:;()'’/_–—-]+/;
/** Words that describe a table's period or content, and not whose it is. */
const GENERIC_TITLE_WORDS = [
  /^(jan|feb|mar|apr|may|jun|jul|aug|sept?|oct|nov|dec)$/,
  /^(january|february|march|april|june|july|august|september|october|november|december)$/,
  /^(mon|tues?|wed(nes)?|thu(rs)?|fri|sat(ur)?|sun)(day)?$/,
  /^(week|month|year|page|log|diary|data|time)s?$/,
  /^(|s|st|nd|rd|th|the|of|to|for|old)$/,
];

/** The distinct child names, child identifiers and table titles of the sleep rows. */
export type ChildLabels = Record<'names' | 'ids' | 'titles', Set<string>>;

/** Merges the spellings of a name that differ only in letter case or Unicode form. */
function getNameKey(name: string): string {
  return name.normalize().toLowerCase();
}

/** Both `Ada’s naps` and `Ada, week 2` give `ada`. `August` gives an empty key. */
function getTitleKey(title: string): string {
  return getNameKey(title)
    .split(WORD_SEPARATOR)
    .filter(word => !GENERIC_TITLE_WORDS.some(pattern => pattern.test(word)))
    .filter(word => getActivityKind(word) === 'unknown')
    .join(' ');
}

/** Returns one label for each non-empty key. */
function getDistinctLabels(
  labels: Set<string>,
  getKey: (label: string) => string,
): string[] {
  const labelsByKey = new Map(
    Array.from(labels, label => [getKey(label), label]),
  );
  labelsByKey.delete('');
  return [...labelsByKey.values()];
}

/** Returns the reason why the rows may be of more than one child, or null. */
export function validateSingleChild(labels: ChildLabels): ImportError | null {
  const childNames = [labels.names, labels.ids]
    .map(values => getDistinctLabels(values, getNameKey))
    .find(values => values.length > 1);
  if (childNames) {
    return {code: 'multipleChildren', childNames};
  }
  const titles = getDistinctLabels(labels.titles, getTitleKey);
  return titles.length > 1 ? {code: 'multipleTitles', titles} : null;
}
