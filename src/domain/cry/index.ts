import {createScorer, MIN_CRY_SCORE} from './classifier';
import {createFeatureExtractor} from './featureExtractor';
import fittedClassifier from './fittedClassifier.json';
import {FRAME_LENGTH} from './frame';

export type CryAnalyzer = {
  /** Takes consecutive frames of `FRAME_LENGTH` samples in [-1, 1]; returns whether a baby is crying. */
  processFrame: (samples: Float32Array) => boolean;
};

export function createCryAnalyzer(): CryAnalyzer {
  const {extractFeatures} = createFeatureExtractor();
  const {scoreFrame} = createScorer(fittedClassifier);

  function processFrame(samples: Float32Array): boolean {
    if (samples.length !== FRAME_LENGTH) {
      throw new RangeError(
        `samples.length must be ${FRAME_LENGTH}, got ${samples.length}`,
      );
    }
    // One NaN would stay in the noise floor for several frames.
    if (!samples.every(Number.isFinite)) {
      return false;
    }
    return scoreFrame(extractFeatures(samples)) >= MIN_CRY_SCORE;
  }

  return {processFrame};
}
