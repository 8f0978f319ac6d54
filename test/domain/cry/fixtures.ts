import type {Hop} from '../../../src/domain/cry/hop';
import {getBinIndex, type Spectrum} from '../../../src/domain/cry/spectrogram';

const BIN_COUNT = 112;

export function repeatValue<Value>(count: number, value: Value): Value[] {
  return new Array<Value>(count).fill(value);
}

/** Returns a flat spectrum of `background`, except for `peaks`, which are keyed by bin. */
export function createSpectrum(
  background: number,
  peaks: Record<number, number> = {},
): Spectrum {
  return Array.from({length: BIN_COUNT}, (_, bin) => peaks[bin] ?? background);
}

/** Returns a whitened spectrum with a peak of `ratio` at each of `frequenciesHz`. */
export function createPeakSpectrum(
  frequenciesHz: number[],
  ratio = 100,
): Spectrum {
  const peaks = frequenciesHz.map(
    frequencyHz => [getBinIndex(frequencyHz), ratio] as const,
  );
  return createSpectrum(1, Object.fromEntries(peaks));
}

/** Returns a clearly voiced hop at -30 dBFS. */
export function createHop(pitchHz: number, overrides: Partial<Hop> = {}): Hop {
  return {
    pitchHz,
    refinedPitchHz: pitchHz,
    salience: 3,
    power: 1e-3,
    level: 4,
    tonality: 10,
    harmonicShare: 0.75,
    ...overrides,
  };
}

export function createHops(
  count: number,
  pitchHz: number,
  overrides: Partial<Hop> = {},
): Hop[] {
  return repeatValue(count, createHop(pitchHz, overrides));
}
