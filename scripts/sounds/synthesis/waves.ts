import {createDecayEnvelope} from '../dsp/envelopes';
import {
  createFirstOrderLowPass,
  createHighPass,
  createLowPass,
} from '../dsp/filters';
import {createNoise} from '../dsp/noise';
import type {Random} from '../dsp/random';
import {addToLoop, applyEnvelope, toGain, type Signal} from '../dsp/signal';

/** Long enough for every layer to decay far below the distant surf. */
const WAVE_SECONDS = 16;
const TURBULENCE_DB = 1;

const WAVES = [
  {startSeconds: -1.6, levelDb: 0},
  {startSeconds: 6.9, levelDb: -2.5},
  {startSeconds: 14.1, levelDb: 0.5},
  {startSeconds: 22.8, levelDb: -1.5},
];

/** A wave brightens as it arrives: the swell, the break, the wash and the receding foam. */
const LAYERS = [
  {lowHz: 60, highHz: 380, levelDb: 0, delaySeconds: 0, attackSeconds: 3},
  {lowHz: 250, highHz: 1100, levelDb: 0, delaySeconds: 1.3, attackSeconds: 2},
  {
    lowHz: 800,
    highHz: 2800,
    levelDb: -4,
    delaySeconds: 2.1,
    attackSeconds: 1.8,
  },
  {
    lowHz: 2200,
    highHz: 5500,
    levelDb: -10,
    delaySeconds: 2.4,
    attackSeconds: 3,
  },
];

/** Varies the level a few times a second, as churning water does. */
function applyTurbulence(random: Random, signal: Signal): Signal {
  const turbulence = createNoise(random, 0, [createLowPass(6)], WAVE_SECONDS);
  return signal.map(
    (sample, index) => sample * toGain(TURBULENCE_DB * turbulence[index]!),
  );
}

export function synthesizeWaves(random: Random): Signal {
  // Distant surf fills the trough between two waves.
  const loop = createNoise(random, -9, [
    createHighPass(70),
    createFirstOrderLowPass(400),
    createLowPass(3000),
  ]);
  for (const wave of WAVES) {
    for (const layer of LAYERS) {
      const noise = createNoise(
        random,
        wave.levelDb + layer.levelDb,
        [createHighPass(layer.lowHz), createLowPass(layer.highHz)],
        WAVE_SECONDS,
      );
      const swell = applyEnvelope(
        applyTurbulence(random, noise),
        createDecayEnvelope(layer.attackSeconds, random(1.6, 2.1)),
      );
      addToLoop(loop, swell, wave.startSeconds + layer.delaySeconds);
    }
  }
  return loop;
}
