import {BIN_COUNT, type Spectrum} from './spectrogram';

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
  const sums = new Float64Array(BIN_COUNT);
  for (const spectrum of spectra) {
    for (let bin = 0; bin < BIN_COUNT; bin++) {
      sums[bin]! += spectrum[bin]!;
    }
  }
  return sums.map(sum => sum / spectra.length);
}

/** The floor is rescaled for each hop, so that it follows pulsed sounds such as shushing. */
function whitenSpectrum(powers: Spectrum, floor: Spectrum): WhitenedSpectrum {
  const floorRatios = powers.map((power, bin) => power / floor[bin]!);
  const sortedRatios = floorRatios.slice().sort();
  const noiseGain =
    sortedRatios[Math.floor(GAIN_QUANTILE * BIN_COUNT)]! / UNIT_NOISE_QUANTILE;
  return {
    powers,
    ratios: floorRatios.map(ratio => ratio / noiseGain),
    noiseGain,
  };
}

/** Divides out the app's own sound: each bin's lowest frame mean in the recent frames. */
export function createNoiseFloor() {
  let frameMeans: Spectrum[] = [];

  function whitenSpectra(spectra: Spectrum[]): WhitenedSpectrum[] {
    frameMeans = [...frameMeans, averageSpectra(spectra)].slice(
      -HISTORY_FRAME_COUNT,
    );
    const floor = Float64Array.from({length: BIN_COUNT}, (_, bin) =>
      Math.min(...frameMeans.map(mean => mean[bin]!)),
    );
    return spectra.map(powers => whitenSpectrum(powers, floor));
  }

  return {whitenSpectra};
}
