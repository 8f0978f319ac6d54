import {SAMPLE_RATE_HZ} from '../../../src/domain/cry/frame';
import type {Random} from '../../sounds/dsp/random';
import {toGain} from '../../sounds/dsp/signal';
import {applyButterworth} from '../protocol/filters';
import {createSamples, scaleToUnitRms} from '../protocol/samples';

const CLIP_SECONDS = 6;
const HARMONIC_COUNT = 8;
const WAVETABLE_LENGTH = 2048;

/** Called once per sample, in order. */
type Contour = (seconds: number) => {pitchHz: number; gain: number};

/** Returns one period of a random timbre. */
function createWavetable(random: Random): Float32Array {
  const slopeDb = random(-5, 0);
  const gains = Array.from({length: HARMONIC_COUNT}, (_, index) =>
    toGain(slopeDb * index + random(-10, 10)),
  );
  return new Float32Array(WAVETABLE_LENGTH).map((_, tableIndex) => {
    const phase = (2 * Math.PI * tableIndex) / WAVETABLE_LENGTH;
    return gains.reduce(
      (sum, gain, index) => sum + gain * Math.sin((index + 1) * phase),
      0,
    );
  });
}

function synthesizeTone(contour: Contour, random: Random): Float32Array {
  const wavetable = createWavetable(random);
  let phaseRatio = 0;
  return createSamples(CLIP_SECONDS, seconds => {
    const {pitchHz, gain} = contour(seconds);
    phaseRatio = (phaseRatio + pitchHz / SAMPLE_RATE_HZ) % 1;
    return gain * wavetable[Math.floor(phaseRatio * WAVETABLE_LENGTH)]!;
  });
}

/** Returns a slow random deviation with an RMS of `depth`, as no human voice is steady. */
function createUnsteadiness(depth: number, random: Random) {
  const cutoffHz = random(3, 15);
  const noise = createSamples(CLIP_SECONDS, () => random(-1, 1));
  const deviations = scaleToUnitRms(
    applyButterworth(noise, 'lowPass', cutoffHz, 2),
  );
  return (seconds: number) =>
    depth * deviations[Math.round(seconds * SAMPLE_RATE_HZ)]!;
}

/** A sung or played melody in the cry band: notes joined by slides, with vibrato and rests. */
export function synthesizeMelody(random: Random): Float32Array {
  const tonicHz = random(300, 520);
  const vibratoHz = random(4.5, 7);
  const vibratoSemitones = Math.max(0, random(-0.2, 0.8));
  const slideRate = 1 / (random(0.015, 0.06) * SAMPLE_RATE_HZ);
  const maxNoteSeconds = random(0.4, 1.5);
  const getPitchErrorSemitones = createUnsteadiness(random(0, 0.2), random);
  const getGainError = createUnsteadiness(random(0, 0.3), random);
  let note = {endSeconds: 0, semitones: 0, gain: 0};
  let semitones = 0;
  let gain = 0;
  return synthesizeTone(seconds => {
    if (seconds >= note.endSeconds) {
      note = {
        endSeconds: seconds + random(0.12, maxNoteSeconds),
        semitones: Math.round(0.7 * note.semitones + random(-3, 3)),
        gain: note.gain > 0 && random(0, 1) < 0.2 ? 0 : random(0.4, 1),
      };
    }
    semitones += slideRate * (note.semitones - semitones);
    gain += slideRate * (note.gain - gain);
    const vibrato =
      vibratoSemitones * Math.sin(2 * Math.PI * vibratoHz * seconds);
    const offsetSemitones =
      semitones + vibrato + getPitchErrorSemitones(seconds);
    return {
      pitchHz: tonicHz * 2 ** (offsetSemitones / 12),
      gain: gain * (1 + getGainError(seconds)),
    };
  }, random);
}

/** A siren whose sweep passes through the cry band. */
export function synthesizeSiren(random: Random): Float32Array {
  const minPitchHz = random(300, 580);
  const sweepOctaves = random(0.3, 1.4);
  const periodSeconds = 2 ** random(-2, 3.5);
  return synthesizeTone(seconds => {
    const sweepRatio = Math.abs(Math.sin((Math.PI * seconds) / periodSeconds));
    return {pitchHz: minPitchHz * 2 ** (sweepOctaves * sweepRatio), gain: 1};
  }, random);
}

/** An alarm, a horn or a vibrating phone: one pitch in the cry band, switched on and off. */
export function synthesizeBeeps(random: Random): Float32Array {
  const pitchHz = random(300, 600);
  const periodSeconds = 2 ** random(-1.5, 2);
  const dutyRatio = random(0.3, 0.9);
  return synthesizeTone(
    seconds => ({
      pitchHz,
      gain: (seconds / periodSeconds) % 1 < dutyRatio ? 1 : 0,
    }),
    random,
  );
}

/** Wails that rise and fall between breaths. Without them, every clean sound would be a negative. */
export function synthesizeWails(random: Random): Float32Array {
  const startPitchHz = random(340, 450);
  const riseSemitones = random(2, 5);
  const wailSeconds = random(0.6, 1.4);
  const periodSeconds = wailSeconds + random(0.2, 0.5);
  const getPitchErrorSemitones = createUnsteadiness(random(0, 0.2), random);
  return synthesizeTone(seconds => {
    const progress = Math.min(1, (seconds % periodSeconds) / wailSeconds);
    const arch = Math.sin(Math.PI * progress);
    const semitones = riseSemitones * arch + getPitchErrorSemitones(seconds);
    return {
      pitchHz: startPitchHz * 2 ** (semitones / 12),
      gain: Math.sqrt(arch),
    };
  }, random);
}
