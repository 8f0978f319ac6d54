import {FRAME_LENGTH, SAMPLE_RATE_HZ} from '../../src/domain/cry/frame';
import {sumValues} from '../../src/utils/sumValues';

const LEAD_IN_SECONDS = 3;
const VOICE_SECONDS = 5;
const ROOM_NOISE_AMPLITUDE = 0.001;
const VOICE_AMPLITUDE = 0.03;
/** An infant's short vocal tract puts the strongest harmonics above the fundamental. */
const HARMONIC_GAINS = [0.4, 0.8, 1, 0.6, 0.3, 0.3, 0.2];
const WAIL_SECONDS = 0.95;
const BREATH_SECONDS = 0.3;
/** With these two rates, this depth gives about the median pitch jitter of recorded cries. */
const JITTER_RATIO = 0.008;
const JITTER_RATES_HZ = [11, 17];

// Globals are slow to look up in Jest's sandbox.
const {PI, sin, sqrt} = Math;

/** The pitch and gain of a voice at `seconds` after it starts. */
export type Contour = (seconds: number) => {pitchHz: number; gain: number};

/** Calls `getSample` once per sample, in order. */
export function synthesizeFrames(
  frameCount: number,
  getSample: (seconds: number) => number,
): Float32Array[] {
  return Array.from({length: frameCount}, (_frame, frameIndex) =>
    new Float32Array(FRAME_LENGTH).map((_sample, sampleIndex) =>
      getSample(frameIndex + sampleIndex / SAMPLE_RATE_HZ),
    ),
  );
}

/** Repeatable white noise in [-1, 1], from the Park-Miller generator. */
function createNoise(): () => number {
  let state = 1;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2 ** 30 - 1;
  };
}

/** Wails that rise and fall around `pitchHz`, with a breath after each. */
export function createCryContour(pitchHz: number): Contour {
  return seconds => {
    const progress = (seconds % (WAIL_SECONDS + BREATH_SECONDS)) / WAIL_SECONDS;
    const arch = progress < 1 ? sin(PI * progress) : 0;
    const jitter = sumValues(
      JITTER_RATES_HZ.map(
        rateHz => JITTER_RATIO * sin(2 * PI * rateHz * seconds),
      ),
    );
    return {pitchHz: pitchHz * (0.88 + 0.2 * arch + jitter), gain: sqrt(arch)};
  };
}

/** Returns 3 s of white noise, then 5 s of a harmonic voice over that noise. */
export function synthesizeVoiceFrames(
  contour: Contour,
  noiseAmplitude = ROOM_NOISE_AMPLITUDE,
): Float32Array[] {
  const getNoise = createNoise();
  let phase = 0;

  function getVoiceSample(seconds: number): number {
    const {pitchHz, gain} = contour(seconds);
    phase += (2 * PI * pitchHz) / SAMPLE_RATE_HZ;
    const wave = HARMONIC_GAINS.reduce(
      (sum, harmonicGain, index) =>
        sum + harmonicGain * sin((index + 1) * phase),
      0,
    );
    return VOICE_AMPLITUDE * gain * wave;
  }

  return synthesizeFrames(
    LEAD_IN_SECONDS + VOICE_SECONDS,
    seconds =>
      noiseAmplitude * getNoise() +
      (seconds < LEAD_IN_SECONDS
        ? 0
        : getVoiceSample(seconds - LEAD_IN_SECONDS)),
  );
}

/** Returns 3 s of room noise, then 5 s of a cry that the analyzer detects. */
export function synthesizeCryFrames(): Float32Array[] {
  return synthesizeVoiceFrames(createCryContour(450));
}
