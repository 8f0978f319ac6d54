import type {Spectrum} from './spectrogram';
import {getQuantile} from './statistics';

const HISTORY_FRAME_COUNT = 8;
/** A voice raises only the bins of its harmonics, so this quantile follows the noise. */
const GAIN_QUANTILE = 0.4;
/** The value of that quantile in noise of mean power 1, whose bin powers are exponential. */
const UNIT_NOISE_QUANTILE = -Math.log(1 - GAIN_QUANTILE);

export type WhitenedSpectrum = {
  powers: Spectrum;
  /** Each bin's power as a ratio of the background's. About 1 where only the background sounds. */
  ratios: Spectrum;
  /** How far broadband sound lifts this hop above the floor, as a power ratio. */
  noiseGain: number;
};

function averageSpectra(spectra: Spectrum[]): Spectrum {
  const sums = spectra[0]!.slice();
  for (const powers of spectra.slice(1)) {
    for (let bin = 0; bin < powers.length; bin++) {
      sums[bin]! += powers[bin]!;
    }
  }
  return sums.map(sum => sum / spectra.length);
}

/** The floor is rescaled for each hop, so that it follows pulsed sounds such as shushing. */
function whitenSpectrum(powers: Spectrum, floor: Spectrum): WhitenedSpectrum {
  const ratios = powers.slice();
  for (let bin = 0; bin < ratios.length; bin++) {
    ratios[bin]! /= floor[bin]!;
  }
  const noiseGain = getQuantile(ratios, GAIN_QUANTILE) / UNIT_NOISE_QUANTILE;
  for (let bin = 0; bin < ratios.length; bin++) {
    ratios[bin]! /= noiseGain;
  }
  return {powers, ratios, noiseGain};
}

/** Divides out the app's own sound: each bin's lowest frame mean in the recent frames. */
export function createNoiseFloor() {
  let frameMeans: Spectrum[] = [];

  function whitenSpectra(spectra: Spectrum[]): WhitenedSpectrum[] {
    frameMeans = [...frameMeans, averageSpectra(spectra)].slice(
      -HISTORY_FRAME_COUNT,
    );
    const floor = frameMeans.reduce((minima, means) =>
      minima.map((minimum, bin) => Math.min(minimum, means[bin]!)),
    );
    return spectra.map(powers => whitenSpectrum(powers, floor));
  }

  return {whitenSpectra};
}
