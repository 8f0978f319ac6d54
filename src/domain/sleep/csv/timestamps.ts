import {DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS} from '../../../constants/time';

/** The leading digits exclude compact dates such as 202505132015. */
const UNIX_SECONDS = /^([12]\d|[3-9])\d{8}(\.\d+)?$/;
const UNIX_MILLISECONDS = /^([12]\d|[3-9])\d{11}(\.0+)?$/;
/** `-300` is excluded, because it can be minutes. */
const OFFSET =
  /^\(?(?:z|utc|gmt)?(?:([+-])(?!\d{3}\b)(0?\d|1[0-4])(?::?([0-5]\d))?)?\)?$/i;
const NO_VALUE = /^([-–—]*|n\/?a|null|none)$/i;

const MERIDIEM = String.raw`(?:\s*([ap])(?:\.?\s?m\.?)?)`;
const ZONE = String.raw`(?:\s*(\(?(?:utc|gmt)?[+-][\d:]+\)?|\(?(?:z|utc|gmt)\)?))`;

/** Each pattern captures the clock reading, the meridiem and the zone. */
const TIME_PATTERNS = [
  // 20:15, 20h15, 20:15 Uhr, 8:15:30.250 PM +02:00
  String.raw`(?:^|,?\s|[,t])(\d\d?[:h]\d\d(?::\d\d(?:[.,]\d+)?)?)(?: uhr)?${MERIDIEM}?${ZONE}?(?=$|[\s,])`,
  // 20.15, only after a date, where it cannot be a date or a decimal
  String.raw`,?\s(\d\d?\.\d\d(?:\.\d\d)?)${MERIDIEM}?${ZONE}?$`,
  // 8 PM, 8.15pm
  String.raw`(?:^|,?\s)(\d\d?(?:\.\d\d)?)${MERIDIEM}${ZONE}?$`,
].map(source => new RegExp(source, 'i'));

/** In `9:15-10:00`, the second time is not a UTC offset. */
const TIME_RANGE = /^\d\d?[:h.]\d\d[\sapm.]*-|\s\d:\d\d([ap]m)?-/i;

/** In a 24 h log, about half of the hours are 0 or above 12. In a 12 h log, a few typing errors are. */
const MIN_24_HOUR_RATIO = 0.1;

/** Unknown for an hour from 1 to 12 that has no meridiem. */
type HourCycle = 'h12' | 'h24' | 'unknown';

type ClockTimestamp = {
  kind: 'clock';
  /** Empty if the row gives the time alone. */
  dateText: string;
  /** The clock reading, as milliseconds after 00:00. */
  clockMs: number;
  hourCycle: HourCycle;
  /** Whether the cell has no date of its own. */
  isTimeOnly: boolean;
  /** The UTC offset, or null for local time. */
  offsetMs: number | null;
};

/** A cell whose date is still text, because the date order depends on the whole file. */
export type Timestamp =
  | ClockTimestamp
  | {kind: 'unix'; timeMs: number}
  | {kind: 'empty'}
  | {kind: 'unreadable'};

export function hasTime({kind}: Timestamp): boolean {
  return kind === 'clock' || kind === 'unix';
}

/** Parses `Z`, `UTC`, `+0200` or `(UTC+02:00)`. Returns null for any other text. */
export function parseOffsetMs(text: string): number | null {
  const match = text === '' ? null : OFFSET.exec(text);
  if (!match) {
    return null;
  }
  const [, sign, hours = 0, minutes = 0] = match;
  const offsetMs = Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS;
  return sign === '-' ? -offsetMs : offsetMs;
}

/** Accepts a 24 h value with a redundant meridiem, such as `13:30 PM`. Returns NaN for a contradictory one. */
function getHourOfDay(hour: number, meridiem: string | undefined): number {
  switch (meridiem?.toLowerCase()) {
    case 'a':
      return hour <= 12 ? hour % 12 : NaN;
    case 'p':
      return hour >= 1 && hour <= 23 ? (hour % 12) + 12 : NaN;
    default:
      return hour;
  }
}

/** Returns NaN for a reading that no clock shows. `24:00` is the end of the day. */
function parseClockMs(clockText: string, meridiem: string | undefined): number {
  const [hour, minute = 0, second = 0, fraction = 0] = clockText.split(/\D/);
  const clockMs =
    getHourOfDay(Number(hour), meridiem) * HOUR_MS +
    Number(minute) * MINUTE_MS +
    Math.round(Number(`${second}.${fraction}`) * SECOND_MS);
  return Number(minute) <= 59 && Number(second) <= 59 && clockMs <= DAY_MS
    ? clockMs
    : NaN;
}

function getHourCycle(
  clockMs: number,
  meridiem: string | undefined,
): HourCycle {
  if (meridiem) {
    return 'h12';
  }
  return clockMs < HOUR_MS || clockMs >= 13 * HOUR_MS ? 'h24' : 'unknown';
}

/** Decides from the number of times of each cycle in a file. */
export function is24HourClock({
  h12,
  h24,
  unknown,
}: Record<HourCycle, number>): boolean {
  return h12 === 0 && h24 >= (h24 + unknown) * MIN_24_HOUR_RATIO;
}

function matchTime(text: string): RegExpExecArray | null {
  for (const pattern of TIME_PATTERNS) {
    const match = pattern.exec(text);
    if (match) {
      return match;
    }
  }
  return null;
}

/** The defaults come from other columns, and apply where `text` has no date or offset of its own. */
export function parseTimestamp(
  text: string,
  defaultDateText = '',
  defaultOffsetMs: number | null = null,
): Timestamp {
  if (NO_VALUE.test(text)) {
    return {kind: 'empty'};
  }
  if (UNIX_MILLISECONDS.test(text)) {
    return {kind: 'unix', timeMs: Number(text)};
  }
  if (UNIX_SECONDS.test(text)) {
    return {kind: 'unix', timeMs: Math.round(Number(text) * SECOND_MS)};
  }

  const match = matchTime(text);
  if (!match || TIME_RANGE.test(text)) {
    return {kind: 'unreadable'};
  }
  const [timeText, clockText = '', meridiem, zone] = match;
  const clockMs = parseClockMs(clockText, meridiem);
  const offsetMs = zone ? parseOffsetMs(zone) : defaultOffsetMs;
  if (Number.isNaN(clockMs) || (zone && offsetMs === null)) {
    return {kind: 'unreadable'};
  }
  const dateText = text.replace(timeText, '').trim();
  return {
    kind: 'clock',
    dateText: dateText || defaultDateText,
    clockMs,
    hourCycle: getHourCycle(clockMs, meridiem),
    isTimeOnly: dateText === '',
    offsetMs,
  };
}

/** Returns a zone's UTC offset for a date and clock reading, which `readingMs` encodes as if it were UTC. */
export type GetZoneOffsetMs = (readingMs: number) => number;

/** Returns the instant of a clock reading on the local calendar day of `date`. A repeated local time is its first occurrence. */
export function getInstantMs(
  date: Date,
  timestamp: ClockTimestamp,
  getZoneOffsetMs?: GetZoneOffsetMs,
): number {
  const year = date.getFullYear();
  const month = date.getMonth();
  const day = date.getDate();
  const readingMs = Date.UTC(year, month, day) + timestamp.clockMs;
  const offsetMs = timestamp.offsetMs ?? getZoneOffsetMs?.(readingMs);
  // The constructor carries `clockMs` into hours before it applies the time zone.
  return offsetMs === undefined
    ? new Date(year, month, day, 0, 0, 0, timestamp.clockMs).getTime()
    : readingMs - offsetMs;
}
