import {MINUTE_MS, SECOND_MS} from '../../src/constants/time';
import {flushPromises, skipTime} from '../support/clock';
import type {TestApp} from '../support/startApp';

/** What the parent has asked for, kept apart from the store. */
export type Model = {
  /** Real time, which a change of the wall clock does not affect. */
  elapsedMs: number;
  /** `interrupted` is a request that a call has suspended. */
  request: 'off' | 'paused' | 'interrupted' | 'on';
  pausedAtMs: number;
  /** In `elapsedMs`. Infinity without a timer. */
  timerEndsAtMs: number;
  /** The highest volume that was set since the gains were last checked. */
  maxVolume: number;
  /** The times of the taps that the parent may rely on. */
  acknowledgedInstants: string[];
};

/** A process end replaces `app`. */
export type System = {app: TestApp};

export const FADE_MS = 20 * SECOND_MS;
const MAX_PAUSE_MS = 30 * MINUTE_MS;

export function createModel(): Model {
  return {
    elapsedMs: 0,
    request: 'off',
    pausedAtMs: 0,
    timerEndsAtMs: Infinity,
    maxVolume: 0.3,
    acknowledgedInstants: [],
  };
}

function isRequestOver({request, elapsedMs, pausedAtMs, timerEndsAtMs}: Model) {
  const isPauseOver =
    request !== 'on' && elapsedMs >= pausedAtMs + MAX_PAUSE_MS;
  return request === 'off' || isPauseOver || elapsedMs >= timerEndsAtMs;
}

export function restartTimer(model: Model, timerMinutes: number | null) {
  model.timerEndsAtMs =
    model.elapsedMs + (timerMinutes ?? Infinity) * MINUTE_MS;
}

export function requestStart(model: Model, app: TestApp) {
  if (isRequestOver(model)) {
    restartTimer(model, app.store.getState().settings.timerMinutes);
  }
  model.request = 'on';
}

export function requestPause(model: Model, request: 'paused' | 'interrupted') {
  if (model.request === 'on') {
    Object.assign(model, {request, pausedAtMs: model.elapsedMs});
  } else if (model.request === 'interrupted') {
    model.request = request;
  }
}

/** JavaScript timers run only in the foreground. The player reports its position once, at the end. */
export async function passTime(model: Model, app: TestApp, durationMs: number) {
  if (app.device.isForeground()) {
    await jest.advanceTimersByTimeAsync(durationMs);
  } else {
    skipTime(durationMs);
  }
  model.elapsedMs += durationMs;
  app.audioPlayer.advancePosition(durationMs);
  await flushPromises();
}
