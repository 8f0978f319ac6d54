import {SAMPLE_RATE_HZ} from '../../../src/domain/cry/frame';
import {createRandom} from '../../sounds/dsp/random';
import {toGain} from '../../sounds/dsp/signal';
import {
  applyButterworth,
  applyOnePoleLowPass,
  applyPhoneSpeaker,
} from './filters';
import {addLoop, createSamples, scaleToUnitRms} from './samples';

const LOOP_SECONDS = 30;
const MOTOR_HARMONICS = [1, 2, 3, 4, 5, 6];
const MOTOR_DRIFT_RATIO = 0.003;
const MOTOR_DRIFT_HZ = 0.3;

const random = createRandom('maskers');

function createWhiteNoise(): Float32Array {
  return createSamples(LOOP_SECONDS, () => random(-1, 1));
}

function createLowPassNoise(cutoffHz: number): Float32Array {
  return scaleToUnitRms(applyOnePoleLowPass(createWhiteNoise(), cutoffHz));
}

function modulateNoise(
  noise: Float32Array,
  getGain: (seconds: number) => number,
): Float32Array {
  return createSamples(LOOP_SECONDS, getGain).map(
    (gain, index) => gain * noise[index]!,
  );
}

function createShush(periodSeconds: number): Float32Array {
  const hiss = applyButterworth(createWhiteNoise(), 'highPass', 1500, 2);
  return modulateNoise(applyButterworth(hiss, 'lowPass', 5000, 2), seconds => {
    const progress = ((seconds / periodSeconds) % 1) / 0.7;
    return 0.03 + (progress < 1 ? Math.sin(Math.PI * progress) : 0);
  });
}

function createRain(): Float32Array {
  const decayPerSample = Math.exp(-1 / (0.004 * SAMPLE_RATE_HZ));
  const dropProbability = 30 / SAMPLE_RATE_HZ;
  let dropLevel = 0;
  return modulateNoise(createLowPassNoise(2000), () => {
    dropLevel *= decayPerSample;
    if (random(0, 1) < dropProbability) {
      dropLevel += random(0, 4);
    }
    return 1 + dropLevel;
  });
}

function createWaves(periodSeconds: number): Float32Array {
  return modulateNoise(
    createLowPassNoise(800),
    seconds => 0.15 + Math.sin((Math.PI * seconds) / periodSeconds) ** 2,
  );
}

function createMotor(
  pitchHz: number,
  noiseCutoffHz: number,
  toneDb: number,
): Float32Array {
  const driftRadians = (pitchHz * MOTOR_DRIFT_RATIO) / MOTOR_DRIFT_HZ;
  const tone = createSamples(LOOP_SECONDS, seconds => {
    const phase =
      2 * Math.PI * pitchHz * seconds -
      driftRadians * Math.cos(2 * Math.PI * MOTOR_DRIFT_HZ * seconds);
    return MOTOR_HARMONICS.reduce(
      (sum, harmonic) => sum + Math.sin(harmonic * phase) / harmonic,
      0,
    );
  });
  const noise = createLowPassNoise(noiseCutoffHz);
  return addLoop(noise, scaleToUnitRms(tone), toGain(toneDb));
}

function getThumpGain(elapsedSeconds: number): number {
  const seconds = Math.max(0, elapsedSeconds);
  return -Math.expm1(-seconds / 0.005) * Math.exp(-seconds / 0.04);
}

function createHeartbeat(bpm: number): Float32Array {
  const beatSeconds = 60 / bpm;
  const rumble = applyButterworth(createWhiteNoise(), 'lowPass', 150, 2);
  return modulateNoise(rumble, seconds => {
    const elapsedSeconds = seconds % beatSeconds;
    return (
      getThumpGain(elapsedSeconds) +
      0.7 * getThumpGain(elapsedSeconds - 0.35 * beatSeconds)
    );
  });
}

/** A loop with an RMS of 1. */
export const ROOM_NOISE = createLowPassNoise(1000);

/**
 * Synthetic playback, as four loops with an RMS of 1 for each of: white, brown, shush, rain,
 * waves, fan, hair dryer, vacuum and heartbeat.
 */
export const MASKERS = [
  Array.from({length: 4}, createWhiteNoise),
  Array.from({length: 4}, () => createLowPassNoise(20)),
  [1, 1.25, 1.5, 2].map(createShush),
  Array.from({length: 4}, createRain),
  [5, 6, 7.5, 10].map(createWaves),
  [90, 110, 130, 150].map(pitchHz => createMotor(pitchHz, 400, -6)),
  [370, 410, 460, 500].map(pitchHz => createMotor(pitchHz, 3000, -6)),
  [350, 390, 440, 480].map(pitchHz => createMotor(pitchHz, 1200, 0)),
  [50, 60, 76, 90].map(createHeartbeat),
].map(loops => loops.map(applyPhoneSpeaker).map(scaleToUnitRms));
