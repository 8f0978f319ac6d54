import {createScorer} from '../../../src/domain/cry/classifier';
import fittedClassifier from '../../../src/domain/cry/fittedClassifier.json';
import {SOUNDS} from '../../../src/domain/sound/sounds';
import {createRandom, type Random} from '../../sounds/dsp/random';
import {extractFrameFeatures, pickItem} from '../protocol/trials';
import {readLoops, type Loop} from './loops';
import {changeSound, changeVolume, endSoothing, playOneHour} from './scenarios';

type Case = {
  scenario: string;
  name: string;
  createFrames: (random: Random) => Iterable<Float32Array>;
};

export type CaseResult = {scenario: string; name: string; maxScore: number};

function listSingleCases(loop: Loop): Case[] {
  return [playOneHour, changeVolume].map(play => ({
    scenario: play.name,
    name: loop.name,
    createFrames: random => play(loop, random),
  }));
}

function listPairCases(first: Loop, second: Loop): Case[] {
  return [changeSound, endSoothing].map(play => ({
    scenario: play.name,
    name: `${first.name} then ${second.name}`,
    createFrames: random => play(first, second, random),
  }));
}

/** Covers every loop, and every ordered pair of sounds with its heartbeats at a random tempo. */
function listCases(): Case[] {
  const random = createRandom('tempos');
  const loopsBySound = SOUNDS.map(readLoops);
  const pairCases = loopsBySound.flatMap(firstLoops =>
    loopsBySound
      .filter(secondLoops => secondLoops !== firstLoops)
      .flatMap(secondLoops =>
        listPairCases(
          pickItem(firstLoops, random),
          pickItem(secondLoops, random),
        ),
      ),
  );
  return [...loopsBySound.flat().flatMap(listSingleCases), ...pairCases];
}

function scoreCase({scenario, name, createFrames}: Case): CaseResult {
  const frames = createFrames(createRandom(`${scenario} ${name}`));
  const {scoreFrame} = createScorer(fittedClassifier);
  const scores = extractFrameFeatures(frames).map(scoreFrame);
  return {scenario, name, maxScore: Math.max(...scores)};
}

const shardIndex = Number(process.argv[2]);
const shardCount = Number(process.argv[3]);
// Sorting gives each shard an equal part of the long scenario.
const shardCases = listCases()
  .sort((left, right) => left.scenario.localeCompare(right.scenario))
  .filter((_, index) => index % shardCount === shardIndex);
console.log(JSON.stringify(shardCases.map(scoreCase)));
