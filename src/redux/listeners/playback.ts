import {selectIsForeground} from '../selectors/app';
import {selectEffectiveBpm} from '../selectors/heart';
import {selectAudibleSound, selectNextDeadlineMs} from '../selectors/playback';
import {selectIsAsleep} from '../selectors/sleepLog';
import {checkDeadlines} from '../thunks/deadlines';
import type {StartListening} from '../types';
import {matchChange} from './predicates';

export function addPlaybackListeners(startListening: StartListening) {
  startListening({
    predicate: matchChange(
      state => state.playback,
      state => state.settings.volume,
      selectAudibleSound,
      selectEffectiveBpm,
      selectIsAsleep,
      selectIsForeground,
    ),
    effect: (_action, {extra}) => extra.audioOutput.synchronizePlayer(),
  });

  // In the background, progress events and microphone frames check the deadlines instead.
  startListening({
    predicate: matchChange(selectNextDeadlineMs, selectIsForeground),
    effect: async (
      _action,
      {cancelActiveListeners, delay, dispatch, getState},
    ) => {
      cancelActiveListeners();
      const deadlineMs = selectNextDeadlineMs(getState());
      if (deadlineMs === Infinity || !selectIsForeground(getState())) {
        return;
      }
      // A timer can fire before the wall clock reaches the deadline.
      while (selectNextDeadlineMs(getState()) === deadlineMs) {
        await delay(Math.max(0, deadlineMs - Date.now()));
        dispatch(checkDeadlines());
      }
    },
  });
}
