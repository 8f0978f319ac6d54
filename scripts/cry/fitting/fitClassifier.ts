import type {
  Classifier,
  LinearModel,
  NegativeClass,
} from '../../../src/domain/cry/classifier';
import type {Features} from '../../../src/domain/cry/features';
import type {Example} from './examples';
import {fitLogisticRegression} from './logisticRegression';

/** Playback lasts all night, so an error on it matters more than one on a passing sound. */
const PLAYBACK_COST = 30;

function roundWeight(weight: number): number {
  return Number(weight.toFixed(3));
}

function fitModel(
  examples: Example[],
  negativeClass: NegativeClass,
): LinearModel {
  const {bias, weights} = fitLogisticRegression(
    examples
      .filter(({label}) => label === 'cry' || label === negativeClass)
      .map(({label, features}) => ({
        values: Object.values(features),
        isPositive: label === 'cry',
        cost: label === 'playback' ? PLAYBACK_COST : 1,
      })),
  );
  const entries = Object.keys(examples[0]!.features).map((name, index) => [
    name,
    roundWeight(weights[index]!),
  ]);
  return {
    bias: roundWeight(bias),
    weights: Object.fromEntries(entries) as Features,
  };
}

export function fitClassifier(examples: Example[]): Classifier {
  return {
    singing: fitModel(examples, 'singing'),
    tonal: fitModel(examples, 'tonal'),
    household: fitModel(examples, 'household'),
    playback: fitModel(examples, 'playback'),
  };
}
