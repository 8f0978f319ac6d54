import {clamp} from '../../../utils/clamp';
import {sumValues} from '../../../utils/sumValues';
import {getSemitones} from '../hop';
import {getMean, getMedian} from '../statistics';
import {CLEAR_SALIENCE, type VoicedSegment} from '../voicedSegments';

const TYPICAL_CRY_PITCH_HZ = 440;
const SHORT_STEP_HOP_COUNT = 1;
const MEDIUM_STEP_HOP_COUNT = 2;
/** 80 ms, about half a cycle of a singer's vibrato. */
const LONG_STEP_HOP_COUNT = 4;
const TOLERANCE_SEMITONES = 0.17;
const MIN_VIBRATO_SEMITONES = 0.5;
/** The resolution of the refined pitch. Keeps the logarithms finite for a steady tone. */
const MIN_SEMITONES = 0.03;
/** Added to each share's denominator, so that a share of very few movements stays near 0. */
const PRIOR_WEIGHT = 5;

/** Two consecutive pitch steps in semitones, weighted by the lowest salience among their hops. */
type Movement = {first: number; second: number; weight: number};

function listMovements(
  segments: VoicedSegment[],
  stepHopCount: number,
): Movement[] {
  return segments.flatMap(({hops}) =>
    hops.slice(2 * stepHopCount).map((end, index) => {
      const start = hops[index]!;
      const middle = hops[index + stepHopCount]!;
      const salience = Math.min(start.salience, middle.salience, end.salience);
      return {
        first: getSemitones(start.refinedPitchHz, middle.refinedPitchHz),
        second: getSemitones(middle.refinedPitchHz, end.refinedPitchHz),
        weight: clamp(salience, 0, CLEAR_SALIENCE),
      };
    }),
  );
}

function sumWeights(movements: Movement[]): number {
  return sumValues(movements.map(({weight}) => weight));
}

function getShare(
  movements: Movement[],
  predicate: (movement: Movement) => boolean,
): number {
  return (
    sumWeights(movements.filter(predicate)) /
    (sumWeights(movements) + PRIOR_WEIGHT)
  );
}

const getBend = ({first, second}: Movement) => Math.abs(second - first);
const isHeld = ({first, second}: Movement) =>
  Math.abs(first + second) < TOLERANCE_SEMITONES;
const isLinear = (movement: Movement) =>
  getBend(movement) < TOLERANCE_SEMITONES;
const isVibrato = ({first, second}: Movement) =>
  first * second < -(MIN_VIBRATO_SEMITONES ** 2);
const isFalling = ({first, second}: Movement) => first < 0 && second < 0;

/** A motor holds its pitch, a siren sweeps it, a singer adds vibrato, and a cry wavers and falls. */
export function measureContour(segments: VoicedSegment[]) {
  const offsets = segments
    .flatMap(({hops}) => hops)
    .map(hop => getSemitones(TYPICAL_CRY_PITCH_HZ, hop.refinedPitchHz));
  const shortMovements = listMovements(segments, SHORT_STEP_HOP_COUNT);
  const mediumMovements = listMovements(segments, MEDIUM_STEP_HOP_COUNT);
  const longMovements = listMovements(segments, LONG_STEP_HOP_COUNT);
  const stepSizes = shortMovements.map(({first}) => Math.abs(first));
  return {
    pitchOffset: getMean(offsets.map(Math.abs)),
    logPitchStep: Math.log(MIN_SEMITONES + getMean(stepSizes)),
    logJitter: Math.log(MIN_SEMITONES + getMedian(shortMovements.map(getBend))),
    heldPitchShare: getShare(longMovements, isHeld),
    linearPitchShare: getShare(longMovements, isLinear),
    vibratoShare: getShare(longMovements, isVibrato),
    fallingPitchShare: getShare(mediumMovements, isFalling),
  };
}
