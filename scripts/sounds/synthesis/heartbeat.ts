import {RISE_RATIO} from '../../../src/domain/beat/glow';
import {RECORDED_BPM} from '../../../src/domain/sound/sounds';
import {findPeakSeconds} from '../dsp/analysis';
import {createDecayEnvelope, createSustainEnvelope} from '../dsp/envelopes';
import {
  applyFilters,
  applyZeroPhaseFilters,
  createBandPass,
  createHighPass,
  createLowPass,
} from '../dsp/filters';
import type {HeartbeatPreset, NoiseBand} from './heartbeatPresets';
import {createNoise} from '../dsp/noise';
import {createRandom, type Random} from '../dsp/random';
import {
  addToLoop,
  applyEnvelope,
  applyGain,
  createSignal,
  mixSignals,
  normalizeRms,
  toGain,
  type Signal,
  type TimeFunction,
} from '../dsp/signal';

const BEAT_SECONDS = 60 / RECORDED_BPM;
const BEAT_COUNT = 16;
const BEATS_PER_BREATH = 4;
const HEART_SOUND_SECONDS = 0.5;
const FLOW_SECONDS = BEAT_SECONDS * (1 - RISE_RATIO);
const SECOND_DURATION_RATIO = 0.7;
const SATURATION_LEVEL = 1.3;

type HeartSound = {
  /** Equal on every beat, so that the beats sound like one heart. */
  seed: string;
  pitchRatio: number;
  durationRatio: number;
  /** The interval between the two valves that make up one heart sound. */
  splitSeconds: number;
};

/** Returns a sine that glides down to `frequencyHz`, so that it holds no musical pitch. */
function createBody(frequencyHz: number): Signal {
  const glideSeconds = 0.04;
  return createSignal(HEART_SOUND_SECONDS, time => {
    const glide = 0.6 * glideSeconds * (1 - Math.exp(-time / glideSeconds));
    return Math.SQRT2 * Math.sin(2 * Math.PI * frequencyHz * (time + glide));
  });
}

/** Narrow-band noise fluctuates enough to rattle; clipping and refiltering flattens its level. */
function createFlatNoise(random: Random, band: NoiseBand, pitchRatio: number) {
  const filters = createBandPass(
    band.lowHz * pitchRatio,
    band.highHz * pitchRatio,
  );
  const noise = createNoise(random, 12, filters, HEART_SOUND_SECONDS);
  return normalizeRms(
    applyFilters(noise.map(Math.tanh), filters),
    band.levelDb,
  );
}

function synthesizeHeartSound(
  preset: HeartbeatPreset,
  {seed, pitchRatio, durationRatio, splitSeconds}: HeartSound,
): Signal {
  const random = createRandom(seed);
  const attackSeconds = preset.attackSeconds * durationRatio;
  const decaySeconds = preset.decaySeconds * durationRatio;
  const getValveGain = createDecayEnvelope(attackSeconds, 0.008);
  const createLayer = (band: NoiseBand | undefined, getGain: TimeFunction) =>
    band
      ? applyEnvelope(createFlatNoise(random, band, pitchRatio), getGain)
      : createSignal(HEART_SOUND_SECONDS);

  const mix = mixSignals([
    applyEnvelope(
      createBody(preset.bodyHz * pitchRatio),
      createDecayEnvelope(1.3 * attackSeconds, decaySeconds),
    ),
    createLayer(
      preset.thud,
      createDecayEnvelope(attackSeconds, 0.8 * decaySeconds),
    ),
    createLayer(
      preset.valve,
      time => getValveGain(time) + 0.5 * getValveGain(time - splitSeconds),
    ),
    createLayer(preset.reverb, createDecayEnvelope(0.06, 0.07 * durationRatio)),
  ]);
  // Saturation adds harmonics of the body and lowers the crest factor.
  return mix.map(
    sample => SATURATION_LEVEL * Math.tanh(sample / SATURATION_LEVEL),
  );
}

function synthesizeFlow(random: Random, band: NoiseBand): Signal {
  const filters = createBandPass(band.lowHz, band.highHz);
  return applyEnvelope(
    createNoise(random, band.levelDb, filters, FLOW_SECONDS),
    createSustainEnvelope(0.1, 0.45, FLOW_SECONDS),
  );
}

/** Returns whole beats, each with its first heart sound peaking when the light does. */
export function synthesizeHeartbeat(
  random: Random,
  preset: HeartbeatPreset,
): Signal {
  const loop = createSignal(BEAT_COUNT * BEAT_SECONDS);
  const firstSeed = String(random(0, 1));
  const secondSeed = String(random(0, 1));
  const addAtPeak = (signal: Signal, levelDb: number, peakSeconds: number) =>
    addToLoop(
      loop,
      applyGain(signal, toGain(levelDb)),
      peakSeconds - findPeakSeconds(signal),
    );

  for (let beatIndex = 0; beatIndex < BEAT_COUNT; beatIndex++) {
    // Inhaling softens a real beat and widens the split of its second sound.
    const inhalation = Math.sin((2 * Math.PI * beatIndex) / BEATS_PER_BREATH);
    const levelDb = random(-0.3, 0.3) - 0.5 * inhalation;
    const peakSeconds = (beatIndex + RISE_RATIO) * BEAT_SECONDS;
    const firstSound = synthesizeHeartSound(preset, {
      seed: firstSeed,
      pitchRatio: random(0.97, 1.03),
      durationRatio: random(0.94, 1.06),
      splitSeconds: 0.022,
    });
    const secondSound = synthesizeHeartSound(preset, {
      seed: secondSeed,
      pitchRatio: preset.second.pitchRatio * random(0.97, 1.03),
      durationRatio: SECOND_DURATION_RATIO * random(0.94, 1.06),
      splitSeconds: 0.02 + 0.008 * inhalation,
    });
    addAtPeak(firstSound, levelDb, peakSeconds);
    addAtPeak(
      secondSound,
      levelDb + preset.second.levelDb + random(-0.5, 0.5),
      peakSeconds + preset.second.delaySeconds + random(-0.005, 0.005),
    );
    if (preset.flow) {
      addToLoop(loop, synthesizeFlow(random, preset.flow), peakSeconds);
    }
  }
  return applyZeroPhaseFilters(loop, [
    createHighPass(30),
    createLowPass(preset.cutoffHz),
  ]);
}
