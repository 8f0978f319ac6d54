import FFT from 'fft.js';
import {FRAME_LENGTH, HOPS_PER_FRAME, SAMPLE_RATE_HZ} from './frame';
import {getMean} from './statistics';

const DECIMATED_RATE_HZ = SAMPLE_RATE_HZ / 2;
const HOP_LENGTH = DECIMATED_RATE_HZ / HOPS_PER_FRAME;
const WINDOW_LENGTH = 256;
const FILTER_RADIUS = 3;
/** The input samples that a frame's first window needs from the frame before it. */
const OVERLAP_LENGTH = 2 * (WINDOW_LENGTH - HOP_LENGTH + FILTER_RADIUS);
const MAX_FREQUENCY_HZ = 3500;
/** About -90 dBFS over all bins. Keeps ratios and logarithms finite in digital silence. */
const MIN_POWER = 1e-11;

export const BIN_WIDTH_HZ = DECIMATED_RATE_HZ / WINDOW_LENGTH;
const BIN_COUNT = MAX_FREQUENCY_HZ / BIN_WIDTH_HZ;

/** One value for each frequency bin. */
export type Spectrum = number[];

/** A sine window, scaled so that the bin powers sum to the signal's mean square. */
const WINDOW = Array.from(
  {length: WINDOW_LENGTH},
  (_, index) =>
    (2 / WINDOW_LENGTH) * Math.sin((Math.PI * (index + 0.5)) / WINDOW_LENGTH),
);

const fft = new FFT(WINDOW_LENGTH);

export function getBinIndex(frequencyHz: number): number {
  return Math.round(frequencyHz / BIN_WIDTH_HZ);
}

/** Halves the sample rate with the half-band filter [-1, 0, 9, 16, 9, 0, -1] / 32. */
function decimateSamples(input: Float32Array): number[] {
  const output: number[] = [];
  const endIndex = input.length - FILTER_RADIUS;
  for (let index = FILTER_RADIUS; index < endIndex; index += 2) {
    const inner = input[index - 1]! + input[index + 1]!;
    const outer = input[index - 3]! + input[index + 3]!;
    output.push((16 * input[index]! + 9 * inner - outer) / 32);
  }
  return output;
}

function computePowerSpectra(samples: number[]): Spectrum[] {
  const dcOffset = getMean(samples);
  const windowed = [...WINDOW];
  const transformed = fft.createComplexArray() as number[];

  return Array.from({length: HOPS_PER_FRAME}, (_, hopIndex) => {
    const startIndex = hopIndex * HOP_LENGTH;
    for (let index = 0; index < WINDOW_LENGTH; index++) {
      windowed[index] =
        WINDOW[index]! * (samples[startIndex + index]! - dcOffset);
    }
    fft.realTransform(transformed, windowed);
    const powers: Spectrum = [];
    for (let bin = 0; bin < BIN_COUNT; bin++) {
      const real = transformed[2 * bin]!;
      const imaginary = transformed[2 * bin + 1]!;
      powers.push(real * real + imaginary * imaginary + MIN_POWER);
    }
    return powers;
  });
}

/** Turns consecutive frames into one power spectrum per hop. */
export function createSpectrogram() {
  let overlap = new Float32Array(OVERLAP_LENGTH);

  function computeSpectra(frame: Float32Array): Spectrum[] {
    const input = new Float32Array(OVERLAP_LENGTH + FRAME_LENGTH);
    input.set(overlap);
    input.set(frame, OVERLAP_LENGTH);
    overlap = frame.slice(-OVERLAP_LENGTH);
    return computePowerSpectra(decimateSamples(input));
  }

  return {computeSpectra};
}
