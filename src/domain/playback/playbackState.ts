import type {SoundId} from '../sound/sounds';

export type PlaybackStatus =
  'idle' | 'playing' | 'paused' | 'fading' | 'soothing';

/** Only a pause for an `interruption` resumes by itself. */
export type PauseReason = 'user' | 'interruption' | 'outputLoss';

/** The settings that the soothe preset overrides. */
export type Output = {soundId: SoundId; colorHex: string; brightness: number};

export const DEADLINE_NAMES = [
  'timer',
  'fade',
  'pause',
  'soothe',
  'preview',
  'cryCooldown',
  'reloadCooldown',
] as const;

export type DeadlineName = (typeof DEADLINE_NAMES)[number];

export type PlaybackState = {
  status: PlaybackStatus;
  /** When each running period ends, in epoch milliseconds. */
  deadlines: Partial<Record<DeadlineName, number>>;
  /** Fixed when the fade starts, so that a changed setting cannot raise the gain. */
  fadeDurationMs: number;
  pauseReason: PauseReason | null;
  sootheOutput: Output | null;
  previewSoundId: SoundId | null;
  /** Whether a player error caused the current idle status. */
  hasFailed: boolean;
};

export const IDLE_PLAYBACK: PlaybackState = {
  status: 'idle',
  deadlines: {},
  fadeDurationMs: 0,
  pauseReason: null,
  sootheOutput: null,
  previewSoundId: null,
  hasFailed: false,
};

/** Whether the sound is audible and the light is lit. */
export function isRunning(status: PlaybackStatus): boolean {
  return status !== 'idle' && status !== 'paused';
}
