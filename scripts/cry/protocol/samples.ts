import {FRAME_LENGTH, SAMPLE_RATE_HZ} from '../../../src/domain/cry/frame';
import type {Random} from '../../sounds/dsp/random';
import {toGain} from '../../sounds/dsp/signal';

export function createSilence(durationSeconds: number): Float32Array {
  return new Float32Array(Math.round(durationSeconds * SAMPLE_RATE_HZ));
}

export function createSamples(
  durationSeconds: number,
  getSample: (seconds: number) => number,
): Float32Array {
  const sampleSeconds = 1 / SAMPLE_RATE_HZ;
  return createSilence(durationSeconds).map((_, index) =>
    getSample(index * sampleSeconds),
  );
}

export function getMeanSquare(samples: Float32Array): number {
  let energy = 0;
  for (let index = 0; index < samples.length; index++) {
    energy += samples[index]! * samples[index]!;
  }
  return energy / samples.length;
}

/** Adds `loop` to `target` in place, from `startIndex` of `loop` and repeating it as needed. */
export function addLoop(
  target: Float32Array,
  loop: Float32Array,
  gain = 1,
  startIndex = 0,
): Float32Array {
  let loopIndex = startIndex;
  for (let index = 0; index < target.length; index++) {
    target[index]! += gain * loop[loopIndex]!;
    loopIndex = loopIndex + 1 < loop.length ? loopIndex + 1 : 0;
  }
  return target;
}

/** Adds `loop`, whose RMS is 1, to `target` in place, from a random position. */
export function addLoopAtLevel(
  target: Float32Array,
  loop: Float32Array,
  levelDbfs: number,
  random: Random,
): Float32Array {
  const startIndex = Math.floor(random(0, loop.length));
  return addLoop(target, loop, toGain(levelDbfs), startIndex);
}

export function scaleSamples(
  samples: Float32Array,
  gain: number,
): Float32Array {
  return addLoop(new Float32Array(samples.length), samples, gain);
}

export function scaleToUnitRms(samples: Float32Array): Float32Array {
  return scaleSamples(samples, 1 / Math.sqrt(getMeanSquare(samples)));
}

/** Returns views of `samples`. An incomplete last block is dropped. */
export function splitIntoBlocks(
  samples: Float32Array,
  blockLength: number,
): Float32Array[] {
  const length = Math.floor(samples.length / blockLength);
  return Array.from({length}, (_, index) =>
    samples.subarray(index * blockLength, (index + 1) * blockLength),
  );
}

/** Returns the frames that a microphone would deliver, clipped at full scale. */
export function captureFrames(samples: Float32Array): Float32Array[] {
  const clipped = new Float32Array(samples.length);
  for (let index = 0; index < samples.length; index++) {
    clipped[index] = Math.min(1, Math.max(-1, samples[index]!));
  }
  return splitIntoBlocks(clipped, FRAME_LENGTH);
}
