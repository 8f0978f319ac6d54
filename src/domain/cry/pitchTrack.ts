import {COMBS, computeSaliences, type Comb} from './harmonicComb';
import type {Spectrum} from './spectrogram';

/** The salience that a path loses for each candidate it moves by between two hops. */
const STEP_COST = 0.12;
/** The cap on that cost, so that a new sound can start at any pitch. */
const JUMP_COST = 2.5;
const CANDIDATE_INDEXES = COMBS.map((_, index) => index);

export type PitchEstimate = {comb: Comb; salience: number};

/** For each candidate, finds the best candidate to come from and the score after that move. */
function findBestTransitions(pathScores: number[]) {
  const bestScore = Math.max(...pathScores);
  const bestIndex = pathScores.indexOf(bestScore);
  const jumpScore = bestScore - JUMP_COST;
  const scores = pathScores.slice();
  const origins = CANDIDATE_INDEXES.slice();
  for (let index = 0; index < scores.length; index++) {
    if (jumpScore > scores[index]!) {
      scores[index] = jumpScore;
      origins[index] = bestIndex;
    }
  }
  // The cost is linear in the distance, so one sweep in each direction covers every move.
  for (let index = 1; index < scores.length; index++) {
    if (scores[index - 1]! - STEP_COST > scores[index]!) {
      scores[index] = scores[index - 1]! - STEP_COST;
      origins[index] = origins[index - 1]!;
    }
  }
  for (let index = scores.length - 2; index >= 0; index--) {
    if (scores[index + 1]! - STEP_COST > scores[index]!) {
      scores[index] = scores[index + 1]! - STEP_COST;
      origins[index] = origins[index + 1]!;
    }
  }
  return {scores, origins};
}

/** Returns the most salient smooth pitch path through whitened spectra (the Viterbi algorithm). */
export function trackPitch(spectra: Spectrum[]): PitchEstimate[] {
  const pathScores = COMBS.map(() => 0);
  const steps = spectra.map(ratios => {
    const saliences = computeSaliences(ratios);
    const {scores, origins} = findBestTransitions(pathScores);
    for (let index = 0; index < scores.length; index++) {
      pathScores[index] = scores[index]! + saliences[index]!;
    }
    return {saliences, origins};
  });

  const track: PitchEstimate[] = [];
  let index = pathScores.indexOf(Math.max(...pathScores));
  for (const {saliences, origins} of steps.reverse()) {
    track.unshift({comb: COMBS[index]!, salience: saliences[index]!});
    index = origins[index]!;
  }
  return track;
}
