import {SAMPLE_RATE_HZ} from '../../../src/domain/cry/frame';
import type {Random} from '../../sounds/dsp/random';
import {toGain} from '../../sounds/dsp/signal';
import type {Clip} from '../protocol/clips';
import {applyOnePoleLowPass} from '../protocol/filters';
import {addLoop} from '../protocol/samples';

const ECHO_COUNT = 8;
const MAX_ECHO_SECONDS = 0.15;

/** Plays `samples` as a loop from `startIndex`, changing pitch and tempo together. */
function resampleLoop(
  samples: Float32Array,
  speed: number,
  startIndex: number,
  length: number,
): Float32Array {
  const output = new Float32Array(length);
  for (let index = 0; index < length; index++) {
    const position = startIndex + index * speed;
    const wholePosition = Math.floor(position);
    const before = samples[wholePosition % samples.length]!;
    const after = samples[(wholePosition + 1) % samples.length]!;
    output[index] = before + (position - wholePosition) * (after - before);
  }
  return output;
}

/** Imitates another microphone with a low shelf. */
function tiltSpectrum(samples: Float32Array, random: Random): Float32Array {
  const lowBand = applyOnePoleLowPass(samples, random(300, 1500));
  return addLoop(samples.slice(), lowBand, toGain(random(-9, 9)) - 1);
}

/** Imitates another room. */
function addEchoes(samples: Float32Array, random: Random): Float32Array {
  const output = samples.slice();
  const maxGain = random(0, 0.5);
  for (let echoIndex = 0; echoIndex < ECHO_COUNT; echoIndex++) {
    const delayRatio = random(0, 1);
    const delayLength = Math.ceil(
      delayRatio * MAX_ECHO_SECONDS * SAMPLE_RATE_HZ,
    );
    const gain = random(-maxGain, maxGain) * toGain(-20 * delayRatio);
    addLoop(output.subarray(delayLength), samples, gain);
  }
  return output;
}

/** Returns a random variation of `clip`, whose length does not depend on its label. */
export function augmentClip(
  {samples, isCry}: Clip,
  random: Random,
): Float32Array {
  const speed = isCry ? random(0.9, 1.1) : random(0.8, 1.3);
  const startIndex = random(0, samples.length);
  const length = Math.round(random(5, 7) * SAMPLE_RATE_HZ);
  const resampled = resampleLoop(samples, speed, startIndex, length);
  return addEchoes(tiltSpectrum(resampled, random), random);
}
