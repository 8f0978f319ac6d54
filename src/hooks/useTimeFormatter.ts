import {format} from 'date-fns/format';
import {usePlatform} from '../context/PlatformContext';

export type TimeFormatter = (instant: string | number) => string;

/** Formats a time of day with the phone's 12 or 24 h setting. */
export function useTimeFormatter(): TimeFormatter {
  const pattern = usePlatform().services.device.uses24HourClock()
    ? 'HH:mm'
    : 'h:mm a';
  return instant => format(instant, pattern);
}
