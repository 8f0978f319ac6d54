import {clamp} from '../../../src/utils/clamp';
import type {TimeFunction} from './signal';

function easeInOut(progress: number): number {
  return (1 - Math.cos(Math.PI * clamp(progress, 0, 1))) / 2;
}

/** Rises to 1 at `attackSeconds`, then decays with the time constant `decaySeconds`. */
export function createDecayEnvelope(
  attackSeconds: number,
  decaySeconds: number,
): TimeFunction {
  return time =>
    time < attackSeconds
      ? easeInOut(time / attackSeconds)
      : Math.exp((attackSeconds - time) / decaySeconds);
}

/** Rises to 1 at `attackSeconds`, holds, and is back at 0 at `durationSeconds`. */
export function createSustainEnvelope(
  attackSeconds: number,
  releaseSeconds: number,
  durationSeconds: number,
): TimeFunction {
  return time =>
    easeInOut(time / attackSeconds) *
    easeInOut((durationSeconds - time) / releaseSeconds);
}

/** Oscillates around 1 by `depth`. A loop must hold a whole number of its cycles. */
export function createTremolo(rateHz: number, depth: number): TimeFunction {
  return time => 1 + depth * Math.sin(2 * Math.PI * rateHz * time);
}
