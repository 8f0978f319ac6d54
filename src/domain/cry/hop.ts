import {sumValues} from '../../utils/sumValues';
import type {WhitenedSpectrum} from './noiseFloor';
import type {PitchEstimate} from './pitchTrack';
import {BIN_WIDTH_HZ} from './spectrogram';

/** Harmonics more than 20 dB above the background are equally reliable. */
const MAX_RELIABLE_RATIO = 100;

/** What the later stages know about 20 ms of sound. */
export type Hop = {
  /** The tracked candidate, which stays continuous in noise. */
  pitchHz: number;
  /** Interpolated between the candidates, to measure small movements. */
  refinedPitchHz: number;
  salience: number;
  /** The mean square of the samples. */
  power: number;
  /** The natural logarithm of 1 plus the mean power ratio to the noise floor. */
  level: number;
  /** The mean whitened ratio: 1 for noise, and higher for a spectrum with peaks. */
  tonality: number;
  /** The share of the whitened power that lies on the harmonics. */
  harmonicShare: number;
};

/** Locates the peak within one bin of `bin` by parabolic interpolation. */
function findPeak({powers, ratios}: WhitenedSpectrum, bin: number) {
  const peakBin = [bin, bin - 1, bin + 1].reduce((bestBin, otherBin) =>
    ratios[otherBin]! > ratios[bestBin]! ? otherBin : bestBin,
  );
  const rise = Math.log(powers[peakBin]! / powers[peakBin - 1]!);
  const fall = Math.log(powers[peakBin]! / powers[peakBin + 1]!);
  const offset = rise > 0 && fall > 0 ? (rise - fall) / (2 * (rise + fall)) : 0;
  return {
    frequencyHz: (peakBin + offset) * BIN_WIDTH_HZ,
    ratio: ratios[peakBin]!,
  };
}

/** Fits one fundamental to the harmonics' peaks by weighted least squares. */
function refinePitchHz(spectrum: WhitenedSpectrum, peakBins: number[]): number {
  let numerator = 0;
  let denominator = 0;
  peakBins.forEach((bin, index) => {
    const harmonicNumber = index + 1;
    const {frequencyHz, ratio} = findPeak(spectrum, bin);
    const weight = Math.min(ratio, MAX_RELIABLE_RATIO) ** 2;
    numerator += weight * harmonicNumber * frequencyHz;
    denominator += weight * harmonicNumber * harmonicNumber;
  });
  return numerator / denominator;
}

export function measureHop(
  spectrum: WhitenedSpectrum,
  {comb, salience}: PitchEstimate,
): Hop {
  const {powers, ratios, noiseGain} = spectrum;
  const ratioSum = sumValues(ratios);
  const harmonicRatios = comb.peakBins.map(
    bin => ratios[bin - 1]! + ratios[bin]! + ratios[bin + 1]!,
  );
  const tonality = ratioSum / ratios.length;
  return {
    pitchHz: comb.pitchHz,
    refinedPitchHz: refinePitchHz(spectrum, comb.peakBins),
    salience,
    power: sumValues(powers),
    level: Math.log1p(noiseGain * tonality),
    tonality,
    harmonicShare: sumValues(harmonicRatios) / ratioSum,
  };
}

/** Returns the musical interval from `fromHz` to `toHz`. */
export function getSemitones(fromHz: number, toHz: number): number {
  return 12 * Math.log2(toHz / fromHz);
}
