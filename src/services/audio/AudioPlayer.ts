import type {Sound} from '../../domain/sound/sounds';
import type {Subscribe} from '../../utils/createEmitter';

export type AudioEvent =
  /** Sent about every 250 ms while the sound plays, also with the screen locked. */
  | {type: 'progress'; positionSeconds: number}
  | {type: 'remotePlay'}
  | {type: 'remotePause'}
  | {type: 'remoteStop'}
  | {type: 'remoteNext'}
  /** A call or an alarm took the output. The receiver must call `pause`. */
  | {type: 'interruptionStart'}
  /** The interruption ended and the system allows the sound to resume. */
  | {type: 'interruptionEnd'}
  /** The sound must stay paused: headphones were disconnected, or another app took the output for good. */
  | {type: 'outputLoss'}
  | {type: 'error'};

/** Callers await each call before making the next. A call rejects when the player fails. */
export type AudioPlayer = {
  /** Replaces the sound and rewinds. It loops at `rate` once `play` is called. */
  loadSound: (sound: Sound, rate: number) => Promise<void>;
  play: () => Promise<void>;
  /** Keeps the lock-screen card. */
  pause: () => Promise<void>;
  /** After this call, `play` needs a new `loadSound`. */
  stop: () => Promise<void>;
  setVolume: (gain: number) => Promise<void>;
  setRate: (rate: number) => Promise<void>;
  /** Sets the line under the sound's name on the lock-screen card. It outlasts `loadSound`. */
  setCardSubtitle: (subtitle: string) => Promise<void>;
  subscribe: Subscribe<AudioEvent>;
};
