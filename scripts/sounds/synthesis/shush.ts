import {createSustainEnvelope} from '../dsp/envelopes';
import {
  createBandPass,
  createFirstOrderLowPass,
  createHighPass,
  createLowPass,
  createResonance,
  type Biquad,
} from '../dsp/filters';
import {createNoise, NOISE_LOOP_SECONDS} from '../dsp/noise';
import type {Random} from '../dsp/random';
import {addToLoop, applyEnvelope, mixSignals, type Signal} from '../dsp/signal';

const BREATH_COUNT = 10;
const BREATH_SECONDS = NOISE_LOOP_SECONDS / BREATH_COUNT;
const INHALATION_SECONDS = 0.75;
/** The loop starts this far into a breath, so that playback is audible at once. */
const START_OFFSET_SECONDS = 0.35;

/** Returns the spectrum of "sh". Rounded lips lower `formantRatio`. */
function createFormants(formantRatio: number): Biquad[] {
  return [
    createHighPass(900),
    createResonance(1900 * formantRatio, 3, 7),
    createResonance(2800 * formantRatio, 2.5, 10),
    createResonance(4400 * formantRatio, 2.5, 6),
    createLowPass(5800),
    createFirstOrderLowPass(3500),
  ];
}

/** The formants fall as the breath runs out: the open "sh" fades into a rounded one. */
function synthesizeExhalation(random: Random, seconds: number): Signal {
  const formantRatio = random(0.96, 1.04);
  const levelDb = random(-1, 1);
  return mixSignals([
    applyEnvelope(
      createNoise(random, levelDb, createFormants(formantRatio), seconds),
      createSustainEnvelope(0.6, seconds - 0.6, seconds),
    ),
    applyEnvelope(
      createNoise(
        random,
        levelDb - 2,
        createFormants(0.86 * formantRatio),
        seconds,
      ),
      createSustainEnvelope(1.2, 0.7, seconds),
    ),
  ]);
}

function synthesizeInhalation(random: Random): Signal {
  const filters = [...createBandPass(450, 2200), createResonance(1200, 3, 6)];
  return applyEnvelope(
    createNoise(random, -16, filters, INHALATION_SECONDS),
    createSustainEnvelope(0.35, 0.3, INHALATION_SECONDS),
  );
}

export function synthesizeShush(random: Random): Signal {
  // Room tone keeps the pause between breaths from sounding like a dropout.
  const loop = createNoise(random, -17, [
    createHighPass(100),
    createFirstOrderLowPass(450),
  ]);
  for (let breathIndex = 0; breathIndex < BREATH_COUNT; breathIndex++) {
    const startSeconds =
      breathIndex * BREATH_SECONDS - START_OFFSET_SECONDS + random(-0.08, 0.08);
    const seconds = random(2.35, 2.65);
    addToLoop(loop, synthesizeExhalation(random, seconds), startSeconds);
    addToLoop(loop, synthesizeInhalation(random), startSeconds + seconds);
  }
  return loop;
}
