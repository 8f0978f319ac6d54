import {MINUTE_MS} from '../../constants/time';
import {clamp} from '../../utils/clamp';
import {RECORDED_BPM} from '../sound/sounds';

/** The mean age of a position report when it arrives. */
const REPORT_DELAY_MS = 15;
/** A report that trails the expected position by more than this was probably held up. */
const LATE_REPORT_MS = 140;
const CORRECTION_TIME_CONSTANT_MS = 250;
/** The light runs between half and one and a half times the tempo while it catches up. */
const MAX_CORRECTION_RATIO = 0.5;

export type BeatClock = {
  /** The light's position in the beat, in [0, 1). */
  phase: number;
  /** How far the audio is ahead of the light, in beats. */
  phaseError: number;
  wasLastReportSkipped: boolean;
};

export const INITIAL_BEAT_CLOCK: BeatClock = {
  phase: 0,
  phaseError: 0,
  wasLastReportSkipped: false,
};

export function getBeatPeriodMs(bpm: number): number {
  'worklet';
  return MINUTE_MS / bpm;
}

/** Advances the light by one display frame and removes a share of the phase error. */
export function advanceBeatClock(
  clock: BeatClock,
  elapsedMs: number,
  bpm: number,
): BeatClock {
  'worklet';
  const advance = elapsedMs / getBeatPeriodMs(bpm);
  const maxCorrection = advance * MAX_CORRECTION_RATIO;
  const correction = clamp(
    (clock.phaseError * elapsedMs) / CORRECTION_TIME_CONSTANT_MS,
    -maxCorrection,
    maxCorrection,
  );
  return {
    ...clock,
    phase: (clock.phase + advance + correction) % 1,
    phaseError: clock.phaseError - correction,
  };
}

/** Measures the phase error from the position of a heartbeat file. The phase itself does not change. */
export function applyAudioPosition(
  clock: BeatClock,
  positionSeconds: number,
  bpm: number,
): BeatClock {
  'worklet';
  const periodMs = getBeatPeriodMs(bpm);
  const audioBeats =
    (positionSeconds * RECORDED_BPM) / 60 + REPORT_DELAY_MS / periodMs;
  const difference = audioBeats - clock.phase;
  const phaseError = difference - Math.round(difference);

  const isLate = (clock.phaseError - phaseError) * periodMs > LATE_REPORT_MS;
  if (isLate && !clock.wasLastReportSkipped) {
    return {...clock, wasLastReportSkipped: true};
  }
  return {...clock, phaseError, wasLastReportSkipped: false};
}
