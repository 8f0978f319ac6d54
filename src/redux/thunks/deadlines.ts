import {selectNextDeadlineMs} from '../selectors/playback';
import {expireDeadlines, shiftDeadlines} from '../slices/deadlineActions';
import type {AppThunk} from '../types';

/**
 * Compares every deadline with the clock, and returns the time that it read.
 * JavaScript timers can stop in the background, so every event calls this first.
 */
export function checkDeadlines(): AppThunk<number> {
  return (dispatch, getState, {clockMonitor}) => {
    const nowMs = Date.now();
    const rollbackMs = clockMonitor.measureRollbackMs(nowMs);
    if (rollbackMs > 0) {
      dispatch(shiftDeadlines({offsetMs: -rollbackMs}));
    }
    if (selectNextDeadlineMs(getState()) <= nowMs) {
      dispatch(
        expireDeadlines({nowMs, fadeSeconds: getState().settings.fadeSeconds}),
      );
    }
    return nowMs;
  };
}
