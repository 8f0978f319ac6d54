import {getGlowRatio} from '../../../src/domain/beat/glow';

it.each([
  ['30% at the start of a beat', 0, 0.3],
  ['halfway up at the middle of the rise', 0.175, 0.65],
  ['full after 35% of the beat', 0.35, 1],
  ['halfway down at the middle of the decay', 0.675, 0.65],
  ['30% again at the end of the beat', 0.9999, 0.3],
])('is %s', (_description, beatPhase, expectedRatio) => {
  expect(getGlowRatio(beatPhase)).toBeCloseTo(expectedRatio);
});
