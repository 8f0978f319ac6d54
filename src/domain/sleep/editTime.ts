import {addDays} from 'date-fns/addDays';
import {max} from 'date-fns/max';
import {startOfDay} from 'date-fns/startOfDay';
import {startOfMinute} from 'date-fns/startOfMinute';
import {HOUR_MS, MINUTE_MS} from '../../constants/time';

export type TimePart = 'date' | 'time';

/** Counts minutes on the local wall clock, so both passes through a repeated hour are equal. */
function getWallMinutes(date: Date): number {
  return Math.floor(date.getTime() / MINUTE_MS) - date.getTimezoneOffset();
}

/** Replaces the local date or the local time of `currentAt` with that of `pickedDate`. */
export function replaceTimePart(
  currentAt: string,
  part: TimePart,
  pickedDate: Date,
): string {
  const currentDate = new Date(currentAt);
  const day = part === 'date' ? pickedDate : currentDate;
  const time = part === 'time' ? pickedDate : currentDate;
  const mergedDate = new Date(
    day.getFullYear(),
    day.getMonth(),
    day.getDate(),
    time.getHours(),
    time.getMinutes(),
  );

  const wallMinutes = getWallMinutes(mergedDate);
  if (wallMinutes === getWallMinutes(currentDate)) {
    return currentAt;
  }
  // In a repeated hour, keep the UTC offset that the field already had.
  const sameOffsetDate = new Date(
    (wallMinutes + currentDate.getTimezoneOffset()) * MINUTE_MS,
  );
  const isOffsetValid = getWallMinutes(sameOffsetDate) === wallMinutes;
  return (isOffsetValid ? sameOffsetDate : mergedDate).toISOString();
}

/** Returns the first instant after `startAt` that has the local time of `pickedDate`. */
export function getFirstTimeAfter(startAt: string, pickedDate: Date): string {
  const sameDayAt = replaceTimePart(startAt, 'time', pickedDate);
  return Date.parse(sameDayAt) > Date.parse(startAt)
    ? sameDayAt
    : addDays(sameDayAt, 1).toISOString();
}

/** Returns the start that the editor proposes for a new entry: an hour before now, moved to the day of `dayStartMs`. */
export function getProposedStart(dayStartMs: number, nowMs: number): string {
  const hourAgo = startOfMinute(max([nowMs - HOUR_MS, startOfDay(nowMs)]));
  return replaceTimePart(hourAgo.toISOString(), 'date', new Date(dayStartMs));
}
