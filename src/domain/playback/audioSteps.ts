import {clamp} from '../../utils/clamp';
import type {SoundId} from '../sound/sounds';

const RAMP_STEP_COUNT = 8;
const RAMP_STEP_MS = 20;
/** Limits how often a slider drag changes the rate. */
const RATE_INTERVAL_MS = 100;

type Transport = 'playing' | 'paused' | 'stopped';

/** What should be heard. */
export type AudioTarget = {
  transport: Transport;
  soundId: SoundId;
  rate: number;
  gain: number;
  isFading: boolean;
  /** JavaScript timers can stop in the background, so nothing is ramped or delayed there. */
  isForeground: boolean;
};

/** What the player was last told. `unknown` makes the next step set the transport again. */
export type PlayerState = {
  transport: Transport | 'unknown';
  soundId: SoundId | null;
  rate: number;
  gain: number;
};

export const INITIAL_PLAYER_STATE: PlayerState = {
  transport: 'stopped',
  soundId: null,
  rate: 1,
  gain: 1,
};

/** One call to the player. `delayMs` is the wait before the next call. */
export type AudioStep = {delayMs?: number} & (
  | {type: 'load'; soundId: SoundId; rate: number}
  | {type: 'setGain'; gain: number}
  | {type: 'setRate'; rate: number}
  | {type: 'play' | 'pause' | 'stop'}
);

function canRamp(target: AudioTarget): boolean {
  return target.isForeground && !target.isFading;
}

function getRampStep(
  player: PlayerState,
  target: AudioTarget,
  direction: 1 | -1,
): AudioStep {
  const gain = player.gain + (direction * target.gain) / RAMP_STEP_COUNT;
  return {
    type: 'setGain',
    gain: clamp(gain, 0, target.gain),
    delayMs: RAMP_STEP_MS,
  };
}

function getPausedStep(
  player: PlayerState,
  {soundId, rate}: AudioTarget,
): AudioStep | null {
  if (player.transport !== 'paused') {
    return {type: 'pause'};
  }
  return player.soundId === soundId ? null : {type: 'load', soundId, rate};
}

function getPlayingStep(
  player: PlayerState,
  target: AudioTarget,
): AudioStep | null {
  const {soundId, rate, gain} = target;
  if (player.soundId !== soundId) {
    return {type: 'load', soundId, rate};
  }
  if (player.transport !== 'playing') {
    const startGain = canRamp(target) ? 0 : gain;
    return player.gain > startGain
      ? {type: 'setGain', gain: startGain}
      : {type: 'play'};
  }
  if (player.gain < gain && !target.isFading) {
    return canRamp(target)
      ? getRampStep(player, target, 1)
      : {type: 'setGain', gain};
  }
  if (player.rate !== rate) {
    return {type: 'setRate', rate, delayMs: RATE_INTERVAL_MS};
  }
  return null;
}

/** Returns the next call that moves `player` toward `target`, or null when they agree. */
export function getNextAudioStep(
  player: PlayerState,
  target: AudioTarget,
): AudioStep | null {
  if (player.transport === 'playing') {
    if (player.gain > target.gain) {
      return {type: 'setGain', gain: target.gain};
    }
    const isSoundEnding =
      target.transport !== 'playing' || target.soundId !== player.soundId;
    if (isSoundEnding && canRamp(target) && player.gain > 0) {
      return getRampStep(player, target, -1);
    }
  }
  switch (target.transport) {
    case 'stopped':
      return player.transport === 'stopped' ? null : {type: 'stop'};
    case 'paused':
      return getPausedStep(player, target);
    case 'playing':
      return getPlayingStep(player, target);
  }
}

export function applyAudioStep(
  player: PlayerState,
  step: AudioStep,
): PlayerState {
  switch (step.type) {
    case 'load':
      return {
        ...player,
        transport: 'unknown',
        soundId: step.soundId,
        rate: step.rate,
      };
    case 'setGain':
      return {...player, gain: step.gain};
    case 'setRate':
      return {...player, rate: step.rate};
    case 'play':
      return {...player, transport: 'playing'};
    case 'pause':
      return {...player, transport: 'paused'};
    case 'stop':
      return {...player, transport: 'stopped', soundId: null};
  }
}
