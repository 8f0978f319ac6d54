import {SECOND_MS} from '../../constants/time';
import {clamp} from '../../utils/clamp';

/** The longest gap between progress events: 250 ms of media time at the slowest rate. */
const MAX_PROGRESS_INTERVAL_MS = 375;

export type Fade = {endsAtMs: number; durationMs: number};

/** In the background only a progress event can end the fade, so it ends one interval early rather than late. */
export function getFadeDurationMs(fadeSeconds: number): number {
  return fadeSeconds * SECOND_MS - MAX_PROGRESS_INTERVAL_MS;
}

/** Returns the share of the volume and brightness that remains: 1 without a fade, 0 at its end. */
export function getFadeRatio(fade: Fade | null, nowMs: number): number {
  'worklet';
  return fade ? clamp((fade.endsAtMs - nowMs) / fade.durationMs, 0, 1) : 1;
}
