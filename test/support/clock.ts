import {setImmediate} from 'node:timers/promises';

/** A Friday. */
export const NOW = '2027-01-08T23:30:00.000Z';
export const NOW_MS = Date.parse(NOW);

let wallClockOffsetMs = 0;

/** Also discards every pending timer. */
export function installFakeClock(nowMs: number) {
  jest.useFakeTimers({now: nowMs});
  performance.now = () => Date.now() - wallClockOffsetMs;
}

/** Lets promises settle without running any JavaScript timer. */
export function flushPromises(): Promise<void> {
  return setImmediate();
}

/** Lets time pass without running any JavaScript timer. */
export function skipTime(durationMs: number) {
  jest.setSystemTime(Date.now() + durationMs);
}

/** Changes the wall clock while no time passes. */
export function moveClock(offsetMs: number) {
  wallClockOffsetMs += offsetMs;
  jest.setSystemTime(Date.now() + offsetMs);
}

export function setClock(instant: string) {
  jest.setSystemTime(Date.parse(instant));
}
