import {createDecayEnvelope, createTremolo} from '../dsp/envelopes';
import {
  applyFilters,
  createFirstOrderLowPass,
  createHighPass,
  createLowPass,
} from '../dsp/filters';
import {createNoise, NOISE_LOOP_SECONDS} from '../dsp/noise';
import type {Random} from '../dsp/random';
import {
  addToLoop,
  applyEnvelope,
  applyGain,
  createSignal,
  mixSignals,
  normalizeRms,
  toGain,
  type Signal,
} from '../dsp/signal';

/** A drop on a leaf or a sill: a few milliseconds of noise around `centerHz`. */
function synthesizeImpact(random: Random, centerHz: number): Signal {
  const decaySeconds = 6 / centerHz;
  const filters = [
    createHighPass(centerHz, 1.5),
    createLowPass(1.5 * centerHz),
  ];
  return applyEnvelope(
    createNoise(random, 0, filters, 8 * decaySeconds),
    createDecayEnvelope(decaySeconds / 3, decaySeconds),
  );
}

/** A drop in a puddle: a trapped bubble, whose pitch rises as it surfaces. */
function synthesizeBubble(frequencyHz: number): Signal {
  const decaySeconds = 12 / frequencyHz;
  const chirp = createSignal(8 * decaySeconds, time =>
    Math.sin(2 * Math.PI * frequencyHz * time * (1 + 5 * time)),
  );
  return applyEnvelope(chirp, createDecayEnvelope(0.002, decaySeconds));
}

function scatterDrops(
  random: Random,
  levelDb: number,
  dropsPerSecond: number,
  synthesizeDrop: () => Signal,
): Signal {
  const loop = createSignal(NOISE_LOOP_SECONDS);
  for (let index = 0; index < dropsPerSecond * NOISE_LOOP_SECONDS; index++) {
    const drop = applyGain(synthesizeDrop(), toGain(random(-14, 0)));
    addToLoop(loop, drop, (index + random(0, 3)) / dropsPerSecond);
  }
  return normalizeRms(loop, levelDb);
}

export function synthesizeRain(random: Random): Signal {
  const distantRain = createNoise(random, 0, [
    createHighPass(140),
    createFirstOrderLowPass(1100),
  ]);
  const mix = mixSignals([
    applyEnvelope(distantRain, createTremolo(3 / NOISE_LOOP_SECONDS, 0.08)),
    scatterDrops(random, -3, 220, () =>
      synthesizeImpact(random, random(2000, 6000)),
    ),
    scatterDrops(random, -3, 20, () =>
      synthesizeImpact(random, random(600, 2200)),
    ),
    scatterDrops(random, -14, 3, () => synthesizeBubble(random(900, 2200))),
  ]);
  // Coinciding drops would make one loud click that gives the loop away.
  const limitedMix = normalizeRms(mix, -16).map(Math.tanh);
  return applyFilters(limitedMix, [createLowPass(7500)]);
}
