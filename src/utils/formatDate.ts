import {format} from 'date-fns/format';
import {isSameMonth} from 'date-fns/isSameMonth';
import {isThisYear} from 'date-fns/isThisYear';
import {isToday} from 'date-fns/isToday';
import {isYesterday} from 'date-fns/isYesterday';
import type {TimeRange} from '../domain/sleep/sleepEntry';

type Instant = string | number;

/** Formats as in `Thu, Jan 7`, or `Dec 31, 2026` in another year. */
export function formatDate(instant: Instant): string {
  return format(instant, isThisYear(instant) ? 'EEE, MMM d' : 'MMM d, yyyy');
}

export function formatDayName(instant: Instant): string {
  if (isToday(instant)) {
    return 'Today';
  }
  return isYesterday(instant) ? 'Yesterday' : format(instant, 'EEEE, MMM d');
}

/** Formats as in `Jan 4 – 10` or `Dec 28 – Jan 3`. */
export function formatWeekRange({startMs, endMs}: TimeRange): string {
  const lastMs = endMs - 1;
  const lastDay = format(lastMs, isSameMonth(startMs, lastMs) ? 'd' : 'MMM d');
  const year = isThisYear(lastMs) ? '' : format(lastMs, ', yyyy');
  return `${format(startMs, 'MMM d')} – ${lastDay}${year}`;
}
