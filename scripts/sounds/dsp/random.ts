import {createHash} from 'node:crypto';

/** Returns the next uniformly distributed value between `min` and `max`. */
export type Random = (min: number, max: number) => number;

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** Creates a Park-Miller generator, because `Math.random` takes no seed. */
export function createRandom(seed: string): Random {
  const hash = createHash('sha256').update(seed).digest().readUInt32BE();
  let state = 1 + (hash % (MODULUS - 1));
  return (min, max) => {
    state = (state * MULTIPLIER) % MODULUS;
    return min + ((max - min) * state) / MODULUS;
  };
}
