import {DAY_MS, MINUTE_MS} from '../../../constants/time';
import {parseDate} from './dates';
import {memoizeByText} from './text';
import {getInstantMs, parseTimestamp, type GetZoneOffsetMs} from './timestamps';

/** Returns null for an unknown zone, and for an abbreviation, since `CST` names several zones. */
function createZoneFormat(zoneName: string): Intl.DateTimeFormat | null {
  if (!zoneName.includes('/')) {
    return null;
  }
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone: zoneName,
      year: 'numeric',
      month: 'short',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  } catch {
    return null;
  }
}

/** Returns null unless `zoneName` is an IANA name, such as `Europe/Berlin`. */
export function createZoneOffsetGetter(
  zoneName: string,
): GetZoneOffsetMs | null {
  const zoneFormat = createZoneFormat(zoneName);
  if (!zoneFormat) {
    return null;
  }
  const getDate = memoizeByText(text => parseDate(text, 'monthFirst', 0));

  const getOffsetAtMs = (instantMs: number) => {
    const minuteStartMs = instantMs - (instantMs % MINUTE_MS);
    const zoneTime = parseTimestamp(zoneFormat.format(minuteStartMs));
    const date = zoneTime.kind === 'clock' && getDate(zoneTime.dateText);
    return date
      ? getInstantMs(date, {...zoneTime, offsetMs: 0}) - minuteStartMs
      : NaN;
  };

  // Like `Date`, this prefers the earlier offset for a repeated or skipped reading.
  return readingMs => {
    const earlierOffsetMs = getOffsetAtMs(readingMs - DAY_MS);
    const laterOffsetMs = getOffsetAtMs(readingMs + DAY_MS);
    const maxOffsetMs = Math.max(earlierOffsetMs, laterOffsetMs);
    if (Number.isNaN(maxOffsetMs)) {
      return NaN;
    }
    const isAfterChange =
      laterOffsetMs !== earlierOffsetMs &&
      getOffsetAtMs(readingMs - maxOffsetMs) === laterOffsetMs;
    return isAfterChange ? laterOffsetMs : earlierOffsetMs;
  };
}
