import {applyFilters, type Biquad} from './filters';
import type {Random} from './random';
import {createSignal, normalizeRms, type Signal} from './signal';

export const NOISE_LOOP_SECONDS = 32;

/** Returns periodic white noise through `filters`, at an RMS level of `levelDb`. */
export function createNoise(
  random: Random,
  levelDb: number,
  filters: Biquad[],
  durationSeconds = NOISE_LOOP_SECONDS,
): Signal {
  const whiteNoise = createSignal(durationSeconds, () => random(-1, 1));
  return normalizeRms(applyFilters(whiteNoise, filters), levelDb);
}
