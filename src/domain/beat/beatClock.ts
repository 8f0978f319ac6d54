import {MINUTE_MS} from '../../constants/time';
import {clamp} from '../../utils/clamp';
import {RECORDED_BPM} from '../sound/sounds';

/** On average a report is 15 ms old when it arrives, and the phase from the last frame is 8 ms old. */
const REPORT_DELAY_MS = 7;
/** A report that trails the expected position by more than this was probably delayed. */
const LATE_REPORT_MS = 140;
const CORRECTION_TIME_CONSTANT_MS = 250;
/** The light runs between half and one and a half times the tempo while it catches up. */
const MAX_CORRECTION_RATIO = 0.5;
/** A new rate is heard at once on iOS, and 250 to 750 ms late on Android. */
const TEMPO_TIME_CONSTANT_MS = 300;

export type BeatClock = {
  /** The light's position in the beat, in [0, 1). */
  phase: number;
  /** How far the audio is ahead of the light, in beats. */
  phaseError: number;
  /** The light's tempo, which approaches the set tempo. */
  bpm: number;
  wasLastReportSkipped: boolean;
};

export const INITIAL_BEAT_CLOCK: BeatClock = {
  phase: 0,
  phaseError: 0,
  bpm: RECORDED_BPM,
  wasLastReportSkipped: false,
};

/** Advances the light by one display frame and removes a share of the phase error. */
export function advanceBeatClock(
  clock: BeatClock,
  elapsedMs: number,
  targetBpm: number,
): BeatClock {
  'worklet';
  const bpm =
    clock.bpm + ((targetBpm - clock.bpm) * elapsedMs) / TEMPO_TIME_CONSTANT_MS;
  const advance = (elapsedMs * bpm) / MINUTE_MS;
  const maxCorrection = advance * MAX_CORRECTION_RATIO;
  const correction = clamp(
    (clock.phaseError * elapsedMs) / CORRECTION_TIME_CONSTANT_MS,
    -maxCorrection,
    maxCorrection,
  );
  return {
    phase: (clock.phase + advance + correction) % 1,
    phaseError: clock.phaseError - correction,
    bpm,
    wasLastReportSkipped: clock.wasLastReportSkipped,
  };
}

/** Measures the phase error from the position of a heartbeat file. The phase itself does not change. */
export function applyAudioPosition(
  clock: BeatClock,
  positionSeconds: number,
): BeatClock {
  'worklet';
  const periodMs = MINUTE_MS / clock.bpm;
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
