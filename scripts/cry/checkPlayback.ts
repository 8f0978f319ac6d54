import {createScorer, MIN_CRY_SCORE} from '../../src/domain/cry/classifier';
import fittedClassifier from '../../src/domain/cry/fittedClassifier.json';
import {SOUNDS} from '../../src/domain/sound/sounds';
import {createRandom} from '../sounds/dsp/random';
import {readLoops, type Loop} from './playback/loops';
import {
  changeSound,
  changeVolume,
  endSoothing,
  playOneHour,
} from './playback/scenarios';
import {extractFrameFeatures, pickItem} from './protocol/trials';
import {reportCheck} from './reportCheck';

/** Reports scores instead of triggers, to show the margin to the threshold. */
function checkScenario<Loops extends Loop[]>(
  title: string,
  cases: Loops[],
  createFrames: (...loops: Loops) => Iterable<Float32Array>,
): void {
  const maxScores = cases.map(loops => {
    const {scoreFrame} = createScorer(fittedClassifier);
    return Math.max(
      ...extractFrameFeatures(createFrames(...loops)).map(scoreFrame),
    );
  });
  const triggerCount = maxScores.filter(score => score >= MIN_CRY_SCORE).length;
  const maxScore = Math.max(...maxScores);
  const worstCase = cases[maxScores.indexOf(maxScore)]!.map(
    ({name}) => name,
  ).join(' then ');
  reportCheck(
    triggerCount === 0,
    `${title}: ${triggerCount} of ${cases.length} cases trigger. ` +
      `Highest score ${maxScore.toFixed(2)} (threshold ${MIN_CRY_SCORE}): ${worstCase}`,
  );
}

/** Returns every ordered pair of sounds, with each heartbeat at a random tempo. */
function listPairs(loopsBySound: Loop[][]): [Loop, Loop][] {
  const random = createRandom('tempos');
  return loopsBySound.flatMap(firstLoops =>
    loopsBySound
      .filter(secondLoops => secondLoops !== firstLoops)
      .map((secondLoops): [Loop, Loop] => [
        pickItem(firstLoops, random),
        pickItem(secondLoops, random),
      ]),
  );
}

function checkPlayback(): void {
  const loopsBySound = SOUNDS.map(readLoops);
  const singles = loopsBySound.flat().map((loop): [Loop] => [loop]);
  const pairs = listPairs(loopsBySound);
  checkScenario('Change of sound', pairs, changeSound);
  checkScenario('End of soothing', pairs, endSoothing);
  checkScenario('Change of volume', singles, changeVolume);
  checkScenario('One hour', singles, playOneHour);
}

checkPlayback();
