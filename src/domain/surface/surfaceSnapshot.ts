import type {PlaybackStatus} from '../playback/playbackState';
import type {SoundId} from '../sound/sounds';

/**
 * What widgets, the live display and the watch draw. It crosses to Swift and
 * Kotlin as JSON with these field names. Times are epoch milliseconds.
 */
export type SurfaceSnapshot = {
  status: PlaybackStatus;
  hasEntitlement: boolean;
  soundName: string;
  nextSoundId: SoundId;
  nextSoundName: string;
  /** `#RRGGBB`. */
  colorHex: string;
  nextColorHex: string;
  /** 0.05 to 1. */
  brightness: number;
  /** The manual tempo, an integer from 50 to 90. Never derived from heart rate. */
  tempoBpm: number;
  /** 0 to 1. */
  volume: number;
  /** When the countdown reaches zero and the fade starts. Null without a timer and during the fade. */
  timerEndsAtMs: number | null;
  /** When playback becomes idle without further input: the end of the fade or of a pause. */
  idleAtMs: number | null;
  /** The start of the open sleep entry, or null while the baby is awake. */
  asleepSinceMs: number | null;
  cryDetection: boolean;
  followHeart: boolean;
};
