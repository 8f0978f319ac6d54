import {MINUTE_MS, SECOND_MS} from '../../constants/time';
import type {SoundId} from '../sound/sounds';
import {
  IDLE_PLAYBACK,
  type PauseReason,
  type PlaybackState,
} from './playbackState';

const MAX_PAUSE_MS = 30 * MINUTE_MS;
const PREVIEW_MS = 8 * SECOND_MS;
const RELOAD_COOLDOWN_MS = MINUTE_MS;

/** iOS can report that the player paused this long before it reports the call or the error that caused it. */
const CAUSE_REPORT_DELAY_MS = SECOND_MS;

export type TimerRequest = {timerMinutes: number | null; nowMs: number};
export type PauseRequest = {reason: PauseReason; nowMs: number};
export type PreviewRequest = {soundId: SoundId; nowMs: number};

function getTimerDeadline({timerMinutes, nowMs}: TimerRequest) {
  return timerMinutes === null ? undefined : nowMs + timerMinutes * MINUTE_MS;
}

function endPause(state: PlaybackState): PlaybackState {
  return {
    ...state,
    status: 'playing',
    pauseReason: null,
    deadlines: {...state.deadlines, pause: undefined},
  };
}

export function applyPlay(
  state: PlaybackState,
  request: TimerRequest,
): PlaybackState {
  switch (state.status) {
    case 'idle':
    case 'fading':
      return {
        ...IDLE_PLAYBACK,
        status: 'playing',
        deadlines: {timer: getTimerDeadline(request)},
      };
    case 'paused':
      return endPreview(endPause(state));
    case 'playing':
    case 'soothing':
      return endPreview(state);
  }
}

function isPauseUnexplained(
  {pauseReason, deadlines}: PlaybackState,
  nowMs: number,
): boolean {
  if (pauseReason !== 'outputLoss' || deadlines.pause === undefined) {
    return false;
  }
  const pausedAtMs = deadlines.pause - MAX_PAUSE_MS;
  return nowMs - pausedAtMs <= CAUSE_REPORT_DELAY_MS;
}

/** A call that starts during a pause must not make that pause resume by itself. */
function mergePauseReason(state: PlaybackState, {reason, nowMs}: PauseRequest) {
  const shouldKeepReason =
    state.pauseReason === 'user' ||
    (reason === 'interruption' && !isPauseUnexplained(state, nowMs));
  return shouldKeepReason ? state.pauseReason : reason;
}

export function applyPause(
  state: PlaybackState,
  request: PauseRequest,
): PlaybackState {
  switch (state.status) {
    case 'idle':
      return endPreview(state);
    case 'fading':
      return IDLE_PLAYBACK;
    case 'paused':
      return endPreview({
        ...state,
        pauseReason: mergePauseReason(state, request),
      });
    case 'playing':
    case 'soothing':
      return endPreview({
        ...state,
        status: 'paused',
        pauseReason: request.reason,
        sootheOutput: null,
        deadlines: {
          ...state.deadlines,
          soothe: undefined,
          pause: request.nowMs + MAX_PAUSE_MS,
        },
      });
  }
}

/** Restarts the countdown. During a fade, it also cancels the fade. */
export function applyTimer(
  state: PlaybackState,
  request: TimerRequest,
): PlaybackState {
  switch (state.status) {
    case 'idle':
      return state;
    case 'fading':
      return applyPlay(state, request);
    default:
      return {
        ...state,
        deadlines: {...state.deadlines, timer: getTimerDeadline(request)},
      };
  }
}

/** Keeps the status, so that the sound is reloaded, unless that was already tried in the last minute. */
export function applyPlayerError(
  state: PlaybackState,
  nowMs: number,
): PlaybackState {
  if (state.status === 'idle' || state.deadlines.reloadCooldown !== undefined) {
    return {...IDLE_PLAYBACK, hasFailed: true};
  }
  const resumedState = isPauseUnexplained(state, nowMs)
    ? endPause(state)
    : state;
  return endPreview({
    ...resumedState,
    deadlines: {
      ...resumedState.deadlines,
      reloadCooldown: nowMs + RELOAD_COOLDOWN_MS,
    },
  });
}

export function beginPreview(
  state: PlaybackState,
  {soundId, nowMs}: PreviewRequest,
): PlaybackState {
  return {
    ...state,
    previewSoundId: soundId,
    deadlines: {...state.deadlines, preview: nowMs + PREVIEW_MS},
  };
}

export function endPreview(state: PlaybackState): PlaybackState {
  if (state.previewSoundId === null) {
    return state;
  }
  return {
    ...state,
    previewSoundId: null,
    deadlines: {...state.deadlines, preview: undefined},
  };
}
