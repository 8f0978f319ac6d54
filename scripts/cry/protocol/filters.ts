import {SAMPLE_RATE_HZ} from '../../../src/domain/cry/frame';

/** Keeps a filter's state from decaying to denormal numbers, which are slow. */
const DENORMAL_GUARD = 1e-18;

type FilterType = 'lowPass' | 'highPass';

/** One second-order section, as a trapezoidal state-variable filter. */
function applySection(
  input: Float32Array,
  type: FilterType,
  cutoffHz: number,
  damping: number,
): Float32Array {
  const gain = Math.tan((Math.PI * cutoffHz) / SAMPLE_RATE_HZ);
  const scale = 1 / (1 + gain * (gain + damping));
  const isLowPass = type === 'lowPass';
  const output = new Float32Array(input.length);
  let bandState = 0;
  let lowState = 0;
  for (let index = 0; index < input.length; index++) {
    const sample = input[index]! + DENORMAL_GUARD;
    const high = scale * (sample - (gain + damping) * bandState - lowState);
    const band = bandState + gain * high;
    const low = lowState + gain * band;
    bandState = band + gain * high;
    lowState = low + gain * band;
    output[index] = isLowPass ? low : high;
  }
  return output;
}

/** `order` must be even. */
export function applyButterworth(
  samples: Float32Array,
  type: FilterType,
  cutoffHz: number,
  order: number,
): Float32Array {
  const dampings = Array.from(
    {length: order / 2},
    (_, index) => 2 * Math.sin((Math.PI * (index + 0.5)) / order),
  );
  return dampings.reduce(
    (input, damping) => applySection(input, type, cutoffHz, damping),
    samples,
  );
}

export function applyOnePoleLowPass(
  input: Float32Array,
  cutoffHz: number,
): Float32Array {
  const rate = 1 - Math.exp((-2 * Math.PI * cutoffHz) / SAMPLE_RATE_HZ);
  const output = new Float32Array(input.length);
  let state = 0;
  for (let index = 0; index < input.length; index++) {
    state += rate * (input[index]! + DENORMAL_GUARD - state);
    output[index] = state;
  }
  return output;
}

export function applyPhoneSpeaker(samples: Float32Array): Float32Array {
  const highPassed = applyButterworth(samples, 'highPass', 300, 4);
  return applyButterworth(highPassed, 'lowPass', 7000, 2);
}
