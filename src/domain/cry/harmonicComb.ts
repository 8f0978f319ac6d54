import {getBinIndex, type Spectrum} from './spectrogram';

// The range is wider than the cry band, so that an adult's voice is read at its own pitch.
const MIN_PITCH_HZ = 130;
const MAX_PITCH_HZ = 1000;
const CANDIDATES_PER_OCTAVE = 40;
const CANDIDATE_COUNT = Math.ceil(
  CANDIDATES_PER_OCTAVE * Math.log2(MAX_PITCH_HZ / MIN_PITCH_HZ),
);
const MAX_HARMONIC_COUNT = 9;
const MAX_HARMONIC_HZ = 3400;
/** Noise mostly stays below this ratio. Higher ones are compressed, so that no single bin decides. */
const COMPRESSION_KNEE_RATIO = 4;

export type Comb = {
  pitchHz: number;
  /** The bin of each harmonic, from the fundamental up. */
  peakBins: number[];
  /** The bin halfway to the harmonic below. */
  valleyBins: number[];
  /** Gives every comb the same variance in noise. */
  scale: number;
};

function createComb(pitchHz: number): Comb {
  const length = Math.min(
    MAX_HARMONIC_COUNT,
    Math.floor(MAX_HARMONIC_HZ / pitchHz),
  );
  const harmonicsHz = Array.from({length}, (_, index) => (index + 1) * pitchHz);
  return {
    pitchHz,
    peakBins: harmonicsHz.map(getBinIndex),
    valleyBins: harmonicsHz.map(peakHz => getBinIndex(peakHz - pitchHz / 2)),
    scale: 2 / Math.sqrt(length),
  };
}

/** One comb for each candidate pitch, in ascending order. */
export const COMBS = Array.from({length: CANDIDATE_COUNT}, (_, index) =>
  createComb(MIN_PITCH_HZ * 2 ** (index / CANDIDATES_PER_OCTAVE)),
);

/** Returns, for each of `COMBS`, how far its harmonics exceed the valleys between them. */
export function computeSaliences(ratios: Spectrum): number[] {
  const levels = ratios.slice();
  for (let bin = 0; bin < levels.length; bin++) {
    levels[bin] = Math.log(1 + ratios[bin]! / COMPRESSION_KNEE_RATIO);
  }
  const valleyLevels = levels.slice();
  for (let bin = 1; bin < levels.length - 1; bin++) {
    valleyLevels[bin] =
      (levels[bin - 1]! + levels[bin]! + levels[bin + 1]!) / 3;
  }
  return COMBS.map(({peakBins, valleyBins, scale}) => {
    let contrast = 0;
    for (let index = 0, {length} = peakBins; index < length; index++) {
      contrast += levels[peakBins[index]!]! - valleyLevels[valleyBins[index]!]!;
    }
    return scale * contrast;
  });
}
