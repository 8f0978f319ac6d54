import {getBinIndex, type Spectrum} from './spectrogram';

// The range is wider than the cry band, so that an adult's voice is read at its own pitch.
const MIN_PITCH_HZ = 110;
const MAX_PITCH_HZ = 1000;
const CANDIDATES_PER_OCTAVE = 40;
const MAX_HARMONIC_COUNT = 9;
const MAX_HARMONIC_HZ = 3400;

export const CANDIDATE_PITCHES_HZ = Array.from(
  {
    length: Math.ceil(
      CANDIDATES_PER_OCTAVE * Math.log2(MAX_PITCH_HZ / MIN_PITCH_HZ),
    ),
  },
  (_, index) => MIN_PITCH_HZ * 2 ** (index / CANDIDATES_PER_OCTAVE),
);

export function listHarmonicsHz(pitchHz: number): number[] {
  const length = Math.min(
    MAX_HARMONIC_COUNT,
    Math.floor(MAX_HARMONIC_HZ / pitchHz),
  );
  return Array.from({length}, (_, index) => (index + 1) * pitchHz);
}

const COMBS = CANDIDATE_PITCHES_HZ.map(pitchHz => {
  const harmonicsHz = listHarmonicsHz(pitchHz);
  return {
    peakBins: harmonicsHz.map(getBinIndex),
    valleyBins: harmonicsHz.map(peakHz => getBinIndex(peakHz - pitchHz / 2)),
    // Gives every comb the same variance in noise.
    scale: 1 / Math.sqrt(harmonicsHz.length),
  };
});

/** Returns, for each candidate pitch, how far its harmonics exceed the valleys between them. */
export function computeSaliences(ratios: Spectrum): number[] {
  const levels = ratios.map(Math.log1p);
  return COMBS.map(({peakBins, valleyBins, scale}) => {
    let contrast = 0;
    for (let index = 0, {length} = peakBins; index < length; index++) {
      contrast += levels[peakBins[index]!]! - levels[valleyBins[index]!]!;
    }
    return scale * contrast;
  });
}
