import {FRAME_LENGTH} from './frame';
import {createNoiseFloor} from './noiseFloor';
import {trackPitch} from './pitchTrack';
import {createSpectrogram} from './spectrogram';

const MIN_SALIENCE = 3;
const MIN_CRY_HOP_COUNT = 20;

export type CryAnalyzer = {
  /** Takes consecutive frames of `FRAME_LENGTH` samples in [-1, 1]; returns whether a baby is crying. */
  processFrame: (samples: Float32Array) => boolean;
};

export function createCryAnalyzer(): CryAnalyzer {
  const {computeSpectra} = createSpectrogram();
  const {whitenSpectra} = createNoiseFloor();
  let recentResults: boolean[] = [];
  return {
    processFrame: samples => {
      if (samples.length !== FRAME_LENGTH) {
        throw new RangeError(
          `samples.length must be ${FRAME_LENGTH}, got ${samples.length}`,
        );
      }
      const cryHops = trackPitch(whitenSpectra(computeSpectra(samples))).filter(
        ({pitchHz, salience}) =>
          salience >= MIN_SALIENCE && pitchHz >= 300 && pitchHz <= 600,
      );
      recentResults = [
        ...recentResults.slice(-2),
        cryHops.length >= MIN_CRY_HOP_COUNT,
      ];
      return recentResults.filter(Boolean).length >= 2;
    },
  };
}
