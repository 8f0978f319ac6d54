import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../../../constants/time';
import {normalizeName} from './text';

const UNITS = [
  {pattern: /^(h|hh|hrs?|hours?|std|stunden)$/, unitMs: HOUR_MS},
  {pattern: /^(m|mm|mins?|minute[sn]?)$/, unitMs: MINUTE_MS},
  {pattern: /^(s|ss|secs?|seconds?)$/, unitMs: SECOND_MS},
  {pattern: /^(ms|millis|milliseconds?)$/, unitMs: 1},
];

const NUMBER = /^\d+([.,]\d+)?$/;
/** `1,200` and `1.200` are 1200 in one locale and 1.2 in another. */
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;
const CLOCK = /^(\d+):([0-5]\d)(?::([0-5]\d(?:\.\d+)?))?$/;
const TERM = /(\d+(?:[.,]\d+)?)\s*([a-z]+)/g;
const TERM_SEPARATORS = /^(pt)?(\s|,|and)*$/;

export type DurationUnit = {
  /** The unit of a bare number. */
  unitMs: number;
  /** Whether the column name has the format `mm:ss`. */
  isMinuteClock: boolean;
};

function findUnitMs(word: string): number | undefined {
  return UNITS.find(({pattern}) => pattern.test(word))?.unitMs;
}

export function findDurationUnit(columnName: string): DurationUnit | undefined {
  const name = normalizeName(columnName);
  const unitMs = name.split(' ').map(findUnitMs).find(Boolean);
  return unitMs === undefined
    ? undefined
    : {unitMs, isMinuteClock: unitMs === MINUTE_MS && name.endsWith('m ss')};
}

export function isBareNumber(text: string): boolean {
  return NUMBER.test(text);
}

function parseAmountMs(amount: string, unitMs: number | undefined): number {
  // No sleep lasts thousands of hours, so a separator in hours is a decimal one.
  const isAmbiguous = unitMs !== HOUR_MS && AMBIGUOUS_NUMBER.test(amount);
  return unitMs === undefined || isAmbiguous
    ? NaN
    : Math.round(Number(amount.replace(',', '.')) * unitMs);
}

function parseClockMs(
  [, first, second, third]: RegExpExecArray,
  unit: DurationUnit | undefined,
): number {
  const startsWithHours =
    third !== undefined || unit === undefined || unit.unitMs === HOUR_MS;
  if (startsWithHours) {
    return (
      Number(first) * HOUR_MS +
      Number(second) * MINUTE_MS +
      Math.round(Number(third ?? 0) * SECOND_MS)
    );
  }
  return unit.isMinuteClock
    ? Number(first) * MINUTE_MS + Number(second) * SECOND_MS
    : NaN;
}

function parseTermsMs(text: string): number {
  const termsMs = Array.from(
    text.matchAll(TERM),
    ([, amount = '', word = '']) => parseAmountMs(amount, findUnitMs(word)),
  );
  return termsMs.length > 0 && TERM_SEPARATORS.test(text.replace(TERM, ''))
    ? termsMs.reduce((totalMs, termMs) => totalMs + termMs)
    : NaN;
}

/** Parses `90`, `1:30`, `1:30:00`, `1 hr 30 min` or `PT1H30M`. Returns NaN if `text` is unreadable or ambiguous. */
export function parseDurationMs(
  text: string,
  unit: DurationUnit | undefined,
): number {
  if (isBareNumber(text)) {
    return parseAmountMs(text, unit?.unitMs);
  }
  const clock = CLOCK.exec(text);
  return clock ? parseClockMs(clock, unit) : parseTermsMs(text.toLowerCase());
}
