import {sumValues} from '../../utils/sumValues';
import type {FeatureName, Features} from './features';

/** The one threshold that trades recall against false triggers. It must be above 0. */
export const MIN_CRY_SCORE = 0.8;

/** A cry lies between these classes in most features, so no single linear model separates it from all of them. */
export type NegativeClass = 'singing' | 'tonal' | 'household' | 'playback';

/** A logistic regression of cries against one negative class. */
export type LinearModel = {bias: number; weights: Features};

export type Classifier = Record<NegativeClass, LinearModel>;

function getLogOdds({bias, weights}: LinearModel, features: Features): number {
  const names = Object.keys(weights) as FeatureName[];
  return bias + sumValues(names.map(name => weights[name] * features[name]));
}

/** Scores consecutive frames. A score is the mean log-odds of a cry over the last two. */
export function createScorer(classifier: Classifier) {
  const models = Object.values(classifier);
  let previousLogOdds = 0;

  /** A frame that is not a candidate has no features, and scores 0. */
  function scoreFrame(features: Features | null): number {
    if (!features) {
      previousLogOdds = 0;
      return 0;
    }
    // The negative class that the sound resembles most decides.
    const logOdds = Math.min(
      ...models.map(model => getLogOdds(model, features)),
    );
    const score = (previousLogOdds + logOdds) / 2;
    previousLogOdds = logOdds;
    return score;
  }

  return {scoreFrame};
}
