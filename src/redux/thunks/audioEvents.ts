import type {AudioEvent} from '../../services/audio/AudioPlayer';
import {selectIsAsleep} from '../selectors/sleepLog';
import {recordPlayerError, stopPlayback} from '../slices/playbackSlice';
import {setRejectedTap} from '../slices/sleepLogSlice';
import type {AppThunk} from '../types';
import {checkDeadlines} from './deadlines';
import {pausePlayback, startPlayback, stepSound} from './playback';
import {applySleepTap, createSleepTap} from './sleepLog';

export function handlePlayerError(): AppThunk {
  return dispatch => {
    const nowMs = dispatch(checkDeadlines());
    dispatch(recordPlayerError({nowMs}));
  };
}

function toggleSleepFromCard(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {surfaceBridge}) => {
    const tap = createSleepTap(
      selectIsAsleep(getState()) ? 'logAwake' : 'logAsleep',
      'live',
    );
    const result = await dispatch(applySleepTap(tap));
    if (result.status === 'rejected') {
      dispatch(setRejectedTap(result.rejectedTap));
    } else if (result.status === 'logUnreadable') {
      // The card cannot show an error, so the tap waits in the queue like a widget's.
      await surfaceBridge.queueCommand(tap);
    }
  };
}

export function handleAudioEvent(event: AudioEvent): AppThunk {
  return (dispatch, getState, {audioOutput}) => {
    dispatch(checkDeadlines());
    switch (event.type) {
      case 'remotePlay':
        dispatch(startPlayback());
        break;
      case 'remotePause':
        dispatch(pausePlayback('user'));
        break;
      case 'remoteStop':
        dispatch(stopPlayback());
        break;
      case 'remoteNext':
        dispatch(stepSound(1));
        break;
      case 'remoteSleepToggle':
        void dispatch(toggleSleepFromCard());
        break;
      case 'interruptionStart':
        dispatch(pausePlayback('interruption'));
        break;
      case 'interruptionEnd':
        if (getState().playback.pauseReason === 'interruption') {
          dispatch(startPlayback());
        }
        break;
      case 'outputLoss':
        dispatch(pausePlayback('outputLoss'));
        break;
    }
    // A progress event changes no state, but it advances the fade and the card's countdown.
    void audioOutput.synchronizePlayer();
  };
}
