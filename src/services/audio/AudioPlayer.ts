import type {Sound} from '../../domain/sound/sounds';
import type {Subscribe} from '../../utils/createEmitter';

export type AudioEvent =
  /** Sent about every 250 ms while the sound plays, also with the screen locked. */
  | {type: 'progress'; positionSeconds: number}
  | {type: 'remotePlay'}
  | {type: 'remotePause'}
  | {type: 'remoteStop'}
  | {type: 'remoteNext'}
  /** Asleep or Awake was pressed on Android's lock-screen card. */
  | {type: 'remoteSleepToggle'}
  /** A call or an alarm took the output. The receiver must call `pause`. */
  | {type: 'interruptionStart'}
  /** The interruption ended and the system allows the sound to resume. */
  | {type: 'interruptionEnd'}
  /** The sound must stay paused: headphones were disconnected, or another app took the output permanently. */
  | {type: 'outputLoss'}
  | {type: 'error'};

export type LockScreenCard = {
  /** The line under the sound's name. */
  subtitle: string;
  /** Selects the icon of the Asleep/Awake button, which only Android shows. */
  isAsleep: boolean;
};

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
  /** The card outlasts `loadSound`. */
  setCard: (card: LockScreenCard) => Promise<void>;
  subscribe: Subscribe<AudioEvent>;
};
