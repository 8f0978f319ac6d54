import {MINUTE_MS} from '../../src/constants/time';
import type {SleepEntry} from '../../src/domain/sleep/sleepEntry';
import {getDayStartMs} from '../../src/domain/sleep/week';
import {toIsoString} from '../../src/utils/toIsoString';

/** A day's sleeps in minutes from its midnight, latest first. */
const SCHEDULE = [
  {startMinute: 1180, endMinute: 1590},
  {startMinute: 990, endMinute: 1050},
  {startMinute: 785, endMinute: 870},
  {startMinute: 550, endMinute: 640},
  {startMinute: 255, endMinute: 425},
];

/** Returns `entryCount` entries that ended before `nowMs`, earliest first. */
export function createSampleEntries(
  entryCount: number,
  nowMs: number,
): SleepEntry[] {
  const entries: SleepEntry[] = [];
  for (let index = 0; entries.length < entryCount; index++) {
    const dayStartMs = getDayStartMs(
      nowMs,
      -Math.floor(index / SCHEDULE.length),
    );
    const {startMinute, endMinute} = SCHEDULE[index % SCHEDULE.length]!;
    const startMs =
      dayStartMs + (startMinute + ((index * 17) % 41)) * MINUTE_MS;
    const endMs = dayStartMs + (endMinute + ((index * index) % 41)) * MINUTE_MS;
    if (endMs < nowMs) {
      entries.push({
        id: `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
        startAt: toIsoString(startMs),
        endAt: toIsoString(endMs),
        createdVia: 'app',
        updatedAt: toIsoString(endMs),
      });
    }
  }
  return entries.reverse();
}
