import {selectStatus} from '../selectors/playback';
import {setAccess, setForeground} from '../slices/appSlice';
import {stopPreview} from '../slices/playbackSlice';
import {setFullScreen} from '../slices/settingsSlice';
import type {AppThunk} from '../types';
import {handleAudioEvent} from './audioEvents';
import {refreshEntitlement} from './billing';
import {handleCryEvent} from './cry';
import {checkDeadlines} from './deadlines';
import {handleHeartEvent, refreshWatchStatus} from './heart';
import {synchronizeLog} from './sleepLog';
import {loadSlice} from './storage';
import {drainCommands} from './commandQueue';

/** Reads what may have changed while the app was not in the foreground. */
function refreshState(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {snapshotPublisher}) => {
    void dispatch(refreshEntitlement());
    void dispatch(refreshWatchStatus());
    // Playback commands come first, so that the sound does not wait for the log.
    await dispatch(drainCommands());
    await dispatch(synchronizeLog());
    await snapshotPublisher.publishNow();
  };
}

function handleForegroundChange(
  isForeground: boolean,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    dispatch(checkDeadlines());
    dispatch(setForeground(isForeground));
    if (!isForeground) {
      dispatch(stopPreview());
      return;
    }
    // Settings that load during playback could raise the volume unasked.
    if (selectStatus(getState()) === 'idle') {
      await dispatch(loadSlice('settings'));
    }
    await dispatch(refreshState());
  };
}

function subscribeToServices(): AppThunk {
  return (dispatch, _getState, services) => {
    dispatch(setForeground(services.device.isForeground()));
    services.device.subscribeToForeground(
      isForeground => void dispatch(handleForegroundChange(isForeground)),
    );
    services.audioPlayer.subscribe(event => dispatch(handleAudioEvent(event)));
    services.billing.subscribe(() => void dispatch(refreshEntitlement()));
    services.cryDetector.subscribe(event => dispatch(handleCryEvent(event)));
    services.heartSource.subscribe(event => dispatch(handleHeartEvent(event)));
    services.surfaceBridge.subscribe(() => void dispatch(drainCommands()));
  };
}

/** Starts the app, with or without a screen. Resolves once the commands queued before the launch are applied. */
export function launchApp(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await Promise.all([
      dispatch(loadSlice('settings')),
      dispatch(loadSlice('entitlement')),
    ]);
    // Otherwise a later start from a widget would open the app on the full-screen glow.
    dispatch(setFullScreen(false));
    dispatch(subscribeToServices());
    // The cache's age counts only after `refreshEntitlement` has asked the store.
    dispatch(setAccess(getState().entitlement.active ? 'granted' : 'none'));
    await dispatch(refreshState());
  };
}
