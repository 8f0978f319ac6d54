import {SAMPLE_RATE_HZ} from '../../../src/domain/cry/frame';
import {sumValues} from '../../../src/utils/sumValues';
import type {Random} from '../../sounds/dsp/random';
import {toGain} from '../../sounds/dsp/signal';
import {
  addLoopAtLevel,
  captureFrames,
  createSilence,
} from '../protocol/samples';
import {addRoomNoise} from '../protocol/trials';
import type {Loop} from './loops';

/** From barely above the room's noise to loud enough for the heartbeats to clip. */
const MIN_LEVEL_DBFS = -65;
const MAX_LEVEL_DBFS = -10;
const VOLUME_CHANGE_COUNT = 20;
/** Longer than the noise floor takes to adapt. */
const SETTLING_SECONDS = 12;
const MAX_LOADING_SECONDS = 0.5;

function drawLevelDbfs(random: Random): number {
  return random(MIN_LEVEL_DBFS, MAX_LEVEL_DBFS);
}

function playLoop(
  loop: Loop,
  seconds: number,
  levelDbfs: number,
  random: Random,
): Float32Array {
  return addLoopAtLevel(
    createSilence(seconds),
    loop.samples,
    levelDbfs,
    random,
  );
}

/** Returns the frames that the microphone delivers while `parts` play in order. */
function captureParts(parts: Float32Array[], random: Random): Float32Array[] {
  const samples = new Float32Array(sumValues(parts.map(({length}) => length)));
  let startIndex = 0;
  for (const part of parts) {
    samples.set(part, startIndex);
    startIndex += part.length;
  }
  return captureFrames(addRoomNoise(samples, random));
}

/** Each minute has a new level and position in the loop, so that no frame repeats. */
export function* playOneHour(loop: Loop, random: Random) {
  for (let minute = 0; minute < 60; minute++) {
    const samples = playLoop(loop, 60, drawLevelDbfs(random), random);
    yield* captureParts([samples], random);
  }
}

/** Starts muted, then moves between levels in ramps of 10 ms to 10 s. */
export function* changeVolume(loop: Loop, random: Random) {
  let startGain = 0;
  for (let change = 0; change < VOLUME_CHANGE_COUNT; change++) {
    const endGain = toGain(drawLevelDbfs(random));
    const rampLength = SAMPLE_RATE_HZ * 10 ** random(-2, 1);
    const getGain = (index: number) =>
      startGain + (endGain - startGain) * Math.min(1, index / rampLength);
    const samples = playLoop(loop, SETTLING_SECONDS, 0, random).map(
      (sample, index) => sample * getGain(index),
    );
    yield* captureParts([samples], random);
    startGain = endGain;
  }
}

function playInSequence(
  first: Loop,
  firstSeconds: number,
  second: Loop,
  random: Random,
) {
  const levelDbfs = drawLevelDbfs(random);
  const parts = [
    playLoop(first, firstSeconds, levelDbfs, random),
    createSilence(random(0, MAX_LOADING_SECONDS)),
    playLoop(second, SETTLING_SECONDS, levelDbfs, random),
  ];
  return captureParts(parts, random);
}

export function changeSound(previous: Loop, next: Loop, random: Random) {
  return playInSequence(previous, random(2, 10), next, random);
}

/** Analysis restarts when soothing ends, so only its first frame holds the preset's sound. */
export function endSoothing(preset: Loop, restored: Loop, random: Random) {
  return playInSequence(preset, random(0, 1), restored, random);
}
