import {getFadeDurationMs} from './fade';
import {
  DEADLINE_NAMES,
  IDLE_PLAYBACK,
  type DeadlineName,
  type PlaybackState,
} from './playbackState';
import {endSoothing} from './soothing';
import {endPreview} from './transitions';

type Deadline = {name: DeadlineName; timeMs: number};

/** Lists the running deadlines, earliest first. In a tie the timer comes first. */
function listDeadlines({deadlines}: PlaybackState): Deadline[] {
  return DEADLINE_NAMES.flatMap(name => {
    const timeMs = deadlines[name];
    return timeMs === undefined ? [] : [{name, timeMs}];
  }).sort((first, second) => first.timeMs - second.timeMs);
}

export function getNextDeadlineMs(state: PlaybackState): number {
  return listDeadlines(state)[0]?.timeMs ?? Infinity;
}

/** The fade keeps the soothe output to its end, so the soothe deadline is dropped. */
function beginFade(
  state: PlaybackState,
  startMs: number,
  fadeSeconds: number,
): PlaybackState {
  const fadeDurationMs = getFadeDurationMs(fadeSeconds);
  return endPreview({
    ...state,
    status: 'fading',
    fadeDurationMs,
    deadlines: {
      ...state.deadlines,
      timer: undefined,
      soothe: undefined,
      fade: startMs + fadeDurationMs,
    },
  });
}

function applyDeadline(
  state: PlaybackState,
  {name, timeMs}: Deadline,
  fadeSeconds: number,
): PlaybackState {
  switch (name) {
    case 'timer':
      return state.status === 'paused'
        ? IDLE_PLAYBACK
        : beginFade(state, timeMs, fadeSeconds);
    case 'fade':
    case 'pause':
      return IDLE_PLAYBACK;
    case 'soothe':
      return endSoothing(state);
    case 'preview':
      return endPreview(state);
    case 'cryCooldown':
    case 'reloadCooldown':
      return {...state, deadlines: {...state.deadlines, [name]: undefined}};
  }
}

export type DeadlineCheck = {nowMs: number; fadeSeconds: number};

/** Applies every deadline up to `nowMs` in time order, so the result does not depend on how late the check runs. */
export function applyDueDeadlines(
  state: PlaybackState,
  check: DeadlineCheck,
): PlaybackState {
  const [deadline] = listDeadlines(state);
  if (!deadline || deadline.timeMs > check.nowMs) {
    return state;
  }
  return applyDueDeadlines(
    applyDeadline(state, deadline, check.fadeSeconds),
    check,
  );
}

export function offsetDeadlines(
  state: PlaybackState,
  offsetMs: number,
): PlaybackState {
  const deadlines = Object.fromEntries(
    listDeadlines(state).map(({name, timeMs}) => [name, timeMs + offsetMs]),
  );
  return {...state, deadlines};
}

/** Returns when playback becomes idle without further input, or null if it never does. */
export function getIdleTimeMs(
  {deadlines}: PlaybackState,
  fadeSeconds: number,
): number | null {
  if (deadlines.pause !== undefined) {
    return Math.min(deadlines.pause, deadlines.timer ?? Infinity);
  }
  if (deadlines.timer !== undefined) {
    return deadlines.timer + getFadeDurationMs(fadeSeconds);
  }
  return deadlines.fade ?? null;
}
