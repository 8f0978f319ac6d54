import {setImmediate} from 'node:timers/promises';

/** A Friday. */
export const NOW = '2027-01-08T23:30:00.000Z';
export const NOW_MS = Date.parse(NOW);

/** Lets promises settle without running any JavaScript timer. */
export function flushPromises(): Promise<void> {
  return setImmediate();
}

/** Moves the wall clock without running any JavaScript timer. */
export function moveClock(offsetMs: number) {
  jest.setSystemTime(Date.now() + offsetMs);
}

export function setClock(instant: string) {
  jest.setSystemTime(Date.parse(instant));
}
