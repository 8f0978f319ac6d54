import {CANDIDATE_PITCHES_HZ, computeSaliences} from './harmonicComb';
import type {WhitenedSpectrum} from './noiseFloor';

const CANDIDATE_COUNT = CANDIDATE_PITCHES_HZ.length;
/** The salience that a path pays for each candidate it moves by between two hops. */
const STEP_COST = 0.2;
/** The cap on that cost, so that a new sound can start at any pitch. */
const JUMP_COST = 3;

export type PitchEstimate = {pitchHz: number; salience: number};

/** For each candidate, finds the best candidate to come from and the score after that move. */
function findBestTransitions(pathScores: Float64Array) {
  const bestScore = Math.max(...pathScores);
  const bestIndex = pathScores.indexOf(bestScore);
  const scores = new Float64Array(CANDIDATE_COUNT).fill(bestScore - JUMP_COST);
  const origins = new Uint8Array(CANDIDATE_COUNT).fill(bestIndex);
  for (let index = 0; index < CANDIDATE_COUNT; index++) {
    if (pathScores[index]! > scores[index]!) {
      scores[index] = pathScores[index]!;
      origins[index] = index;
    }
  }
  // The cost is linear in the distance, so one sweep in each direction covers every move.
  for (let index = 1; index < CANDIDATE_COUNT; index++) {
    if (scores[index - 1]! - STEP_COST > scores[index]!) {
      scores[index] = scores[index - 1]! - STEP_COST;
      origins[index] = origins[index - 1]!;
    }
  }
  for (let index = CANDIDATE_COUNT - 2; index >= 0; index--) {
    if (scores[index + 1]! - STEP_COST > scores[index]!) {
      scores[index] = scores[index + 1]! - STEP_COST;
      origins[index] = origins[index + 1]!;
    }
  }
  return {scores, origins};
}

/** Returns the most salient smooth pitch path through a frame (the Viterbi algorithm). */
export function trackPitch(spectra: WhitenedSpectrum[]): PitchEstimate[] {
  let pathScores = new Float64Array(CANDIDATE_COUNT);
  const steps = spectra.map(({ratios}) => {
    const saliences = computeSaliences(ratios);
    const {scores, origins} = findBestTransitions(pathScores);
    pathScores = scores.map((score, index) => score + saliences[index]!);
    return {saliences, origins};
  });

  const track: PitchEstimate[] = [];
  let index = pathScores.indexOf(Math.max(...pathScores));
  for (const {saliences, origins} of steps.reverse()) {
    track.unshift({
      pitchHz: CANDIDATE_PITCHES_HZ[index]!,
      salience: saliences[index]!,
    });
    index = origins[index]!;
  }
  return track;
}
