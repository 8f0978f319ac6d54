export const SAMPLE_RATE_HZ = 32_000;

/** Mono samples at `SAMPLE_RATE_HZ`; full scale is 1. */
export type Signal = Float64Array;
export type TimeFunction = (timeSeconds: number) => number;

export function toSampleCount(seconds: number): number {
  return Math.round(seconds * SAMPLE_RATE_HZ);
}

export function toGain(decibels: number): number {
  return 10 ** (decibels / 20);
}

export function toDecibels(gain: number): number {
  return 20 * Math.log10(gain);
}

export function getRms(signal: Signal): number {
  const energy = signal.reduce((sum, sample) => sum + sample * sample, 0);
  return Math.sqrt(energy / signal.length);
}

export function getPeak(signal: Signal): number {
  // A global lookup per sample is slow in Jest's sandbox.
  const {abs, max} = Math;
  return signal.reduce((peak, sample) => max(peak, abs(sample)), 0);
}

export function createSignal(
  durationSeconds: number,
  getSample: TimeFunction = () => 0,
): Signal {
  return new Float64Array(toSampleCount(durationSeconds)).map((_, index) =>
    getSample(index / SAMPLE_RATE_HZ),
  );
}

export function applyGain(signal: Signal, gain: number): Signal {
  return signal.map(sample => sample * gain);
}

export function applyEnvelope(signal: Signal, getGain: TimeFunction): Signal {
  return signal.map(
    (sample, index) => sample * getGain(index / SAMPLE_RATE_HZ),
  );
}

/** Scales `signal` to an RMS level of `levelDb`, where 0 dB is an RMS of 1. */
export function normalizeRms(signal: Signal, levelDb = 0): Signal {
  return applyGain(signal, toGain(levelDb) / getRms(signal));
}

/** Sums signals of equal length. */
export function mixSignals(signals: Signal[]): Signal {
  return signals.reduce((mix, signal) =>
    mix.map((sample, index) => sample + signal[index]!),
  );
}

/** Adds `event` to `loop` in place. Samples past either end wrap, so `loop` stays periodic. */
export function addToLoop(
  loop: Signal,
  event: Signal,
  startSeconds: number,
): void {
  const startIndex = loop.length + toSampleCount(startSeconds);
  event.forEach((sample, index) => {
    loop[(startIndex + index) % loop.length]! += sample;
  });
}
