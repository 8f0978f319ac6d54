import {
  createFirstOrderLowPass,
  createHighPass,
  createHighShelf,
  createLowPass,
} from '../dsp/filters';
import {createNoise} from '../dsp/noise';
import type {Random} from '../dsp/random';
import type {Signal} from '../dsp/signal';

/** The top octaves are attenuated, because a flat spectrum is harsh on a small speaker. */
export function synthesizeWhite(random: Random): Signal {
  return createNoise(random, 0, [
    createHighPass(30),
    createHighShelf(2500, -5),
    createLowPass(10_000),
  ]);
}

export function synthesizeBrown(random: Random): Signal {
  return createNoise(random, 0, [
    createHighPass(40),
    createFirstOrderLowPass(90),
    createLowPass(3000),
  ]);
}
