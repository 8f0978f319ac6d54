import FFT from 'fft.js';
import {FRAME_LENGTH, HOPS_PER_FRAME, SAMPLE_RATE_HZ} from './frame';

const DECIMATED_RATE_HZ = SAMPLE_RATE_HZ / 2;
const HOP_LENGTH = DECIMATED_RATE_HZ / HOPS_PER_FRAME;
const WINDOW_LENGTH = 256;
const FILTER_ORDER = 6;
/** The input samples that a frame's first window needs from the frame before it. */
const OVERLAP_LENGTH = 2 * (WINDOW_LENGTH - HOP_LENGTH) + FILTER_ORDER;
/** Puts the DC blocker's cutoff at about 40 Hz. */
const DC_BLOCKER_POLE = 0.97;
/** Keeps ratios and logarithms finite in digital silence. */
const MIN_POWER = 1e-13;

export const MAX_FREQUENCY_HZ = 3500;
export const BIN_WIDTH_HZ = DECIMATED_RATE_HZ / WINDOW_LENGTH;
export const BIN_COUNT = MAX_FREQUENCY_HZ / BIN_WIDTH_HZ;

/** One value for each of the `BIN_COUNT` frequency bins. */
export type Spectrum = Float64Array;

/** A sine window, scaled so that the bin powers sum to the signal's mean square. */
const WINDOW = Float64Array.from(
  {length: WINDOW_LENGTH},
  (_, index) =>
    (2 / WINDOW_LENGTH) * Math.sin((Math.PI * (index + 0.5)) / WINDOW_LENGTH),
);

export function getBinIndex(frequencyHz: number): number {
  return Math.round(frequencyHz / BIN_WIDTH_HZ);
}

/** Halves the sample rate with the half-band filter [-1, 0, 9, 16, 9, 0, -1] / 32. */
function decimateSamples(input: Float32Array): Float64Array {
  const length = (input.length - FILTER_ORDER) / 2;
  const output = new Float64Array(length);
  for (let index = 0; index < length; index++) {
    const center = 2 * index + 3;
    output[index] =
      (16 * input[center]! +
        9 * (input[center - 1]! + input[center + 1]!) -
        (input[center - 3]! + input[center + 3]!)) /
      32;
  }
  return output;
}

function removeDcOffset(samples: Float64Array): void {
  let offset = samples[0]!;
  for (let index = 0, {length} = samples; index < length; index++) {
    const centered = samples[index]! - offset;
    samples[index] = centered;
    offset += (1 - DC_BLOCKER_POLE) * centered;
  }
}

/** Turns consecutive frames into one power spectrum per hop. */
export function createSpectrogram() {
  const fft = new FFT(WINDOW_LENGTH);
  const input = new Float32Array(OVERLAP_LENGTH + FRAME_LENGTH);
  const windowed = new Float64Array(WINDOW_LENGTH);
  const transformed = new Float64Array(2 * WINDOW_LENGTH);

  function computeSpectrum(samples: Float64Array, start: number): Spectrum {
    for (let index = 0; index < WINDOW_LENGTH; index++) {
      windowed[index] = WINDOW[index]! * samples[start + index]!;
    }
    fft.realTransform(transformed, windowed);
    const powers = new Float64Array(BIN_COUNT);
    for (let bin = 0; bin < BIN_COUNT; bin++) {
      const real = transformed[2 * bin]!;
      const imaginary = transformed[2 * bin + 1]!;
      powers[bin] = real * real + imaginary * imaginary + MIN_POWER;
    }
    return powers;
  }

  function computeSpectra(frame: Float32Array): Spectrum[] {
    input.copyWithin(0, FRAME_LENGTH);
    input.set(frame, OVERLAP_LENGTH);
    const samples = decimateSamples(input);
    removeDcOffset(samples);
    return Array.from({length: HOPS_PER_FRAME}, (_, hopIndex) =>
      computeSpectrum(samples, hopIndex * HOP_LENGTH),
    );
  }

  return {computeSpectra};
}
