import {selectHasAccess, selectIsForeground} from '../selectors/app';
import {selectIsRunning, selectStatus} from '../selectors/playback';
import {selectOpenEntry} from '../selectors/sleepLog';
import {markNotificationsRequested} from '../slices/settingsSlice';
import type {RootState, StartListening} from '../types';
import {matchChange} from './predicates';

/** The system shows its prompt only over a visible screen. */
const selectShouldRequestNotifications = (state: RootState) =>
  selectIsRunning(state) &&
  selectIsForeground(state) &&
  !state.settings.hasRequestedNotifications;

export function addSurfaceListeners(startListening: StartListening) {
  startListening({
    predicate: matchChange(
      state => state.playback,
      state => state.settings,
      state => state.storage.sleepLog,
      selectHasAccess,
      selectIsForeground,
      selectOpenEntry,
    ),
    effect: async (_action, {extra, getOriginalState, getState}) => {
      const state = getState();
      const hasStatusChanged =
        selectStatus(state) !== selectStatus(getOriginalState());
      // While the log loads, only a change of playback status publishes a snapshot.
      if (state.storage.sleepLog === 'loading' && !hasStatusChanged) {
        return;
      }
      if (selectIsForeground(state) && !hasStatusChanged) {
        extra.snapshotPublisher.publishThrottled();
      } else {
        await extra.snapshotPublisher.publishNow();
      }
    },
  });

  startListening({
    predicate: (_action, state) => selectShouldRequestNotifications(state),
    effect: async (_action, {dispatch, extra}) => {
      dispatch(markNotificationsRequested());
      await extra.surfaceBridge.requestNotificationPermission();
    },
  });
}
