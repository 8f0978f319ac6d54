import {
  createScorer,
  type Classifier,
} from '../../../src/domain/cry/classifier';
import {measureFeatures, type Features} from '../../../src/domain/cry/features';
import fittedClassifier from '../../../src/domain/cry/fittedClassifier.json';
import {createHops} from './fixtures';

const features = measureFeatures(
  [{startIndex: 0, hops: createHops(50, 450, {level: 4})}],
  50,
);

function createModel(bias: number, levelWeight: number) {
  return {bias, weights: {level: levelWeight} as Features};
}

/** For `features`, the tonal model has the lowest log-odds, 3. */
const classifier: Classifier = {
  singing: createModel(5, 0),
  tonal: createModel(1, 0.5),
  household: createModel(0, 2),
  playback: createModel(10, -1),
};

function scoreFrames(...frames: (Features | null)[]): number[] {
  return frames.map(createScorer(classifier).scoreFrame);
}

describe('createScorer', () => {
  it('takes the lowest log-odds among the models', () => {
    expect(scoreFrames(features, features).at(-1)).toBe(3);
  });

  it('halves the log-odds of the first frame', () => {
    expect(scoreFrames(features)).toEqual([1.5]);
  });

  it('scores 0 for a frame that is not a candidate', () => {
    expect(scoreFrames(features, null).at(-1)).toBe(0);
  });

  it('restarts after a frame that is not a candidate', () => {
    expect(scoreFrames(features, null, features).at(-1)).toBe(1.5);
  });
});

describe('fittedClassifier.json', () => {
  it.each(Object.entries(fittedClassifier))(
    'has one %s weight for each feature',
    (_, {weights}) => {
      expect(Object.keys(weights)).toEqual(Object.keys(features));
    },
  );
});
