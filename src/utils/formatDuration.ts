import {MINUTE_MS, SECOND_MS} from '../constants/time';

/** Formats to the nearest minute, as in `42 min`, `2 h` or `2 h 10 min`. */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.round(durationMs / MINUTE_MS);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

function padDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats as in `28:41` or `1:28:41`, rounding up so that zero means over. */
export function formatCountdown(remainingMs: number): string {
  const totalSeconds = Math.max(0, Math.ceil(remainingMs / SECOND_MS));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padDigits(totalSeconds % 60);
  return hours === 0
    ? `${minutes}:${seconds}`
    : `${hours}:${padDigits(minutes)}:${seconds}`;
}
