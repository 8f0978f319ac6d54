import type {
  Classifier,
  LinearModel,
  NegativeClass,
} from '../../../src/domain/cry/classifier';
import type {Features} from '../../../src/domain/cry/features';
import type {Example} from './examples';
import {fitLogisticRegression} from './logisticRegression';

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
  };
}
