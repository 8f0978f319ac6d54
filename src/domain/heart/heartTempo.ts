import {SECOND_MS} from '../../constants/time';
import {clamp} from '../../utils/clamp';
import {sumValues} from '../../utils/sumValues';
import {TEMPO_BPM_RANGE} from '../settings/settings';

export const HEART_TIMEOUT_MS = 15 * SECOND_MS;
const AVERAGED_SAMPLE_COUNT = 3;

export type HeartSample = {bpm: number; receivedAt: number};

export function isValidSample({bpm}: HeartSample): boolean {
  return Number.isFinite(bpm) && bpm > 0;
}

export function appendBpm(recentBpms: number[], bpm: number): number[] {
  return [...recentBpms, bpm].slice(-AVERAGED_SAMPLE_COUNT);
}

/** Returns null without a sample. */
export function getHeartTempoBpm(recentBpms: number[]): number | null {
  if (recentBpms.length === 0) {
    return null;
  }
  const clampedBpms = recentBpms.map(bpm =>
    clamp(bpm, TEMPO_BPM_RANGE.min, TEMPO_BPM_RANGE.max),
  );
  return Math.round(sumValues(clampedBpms) / clampedBpms.length);
}
