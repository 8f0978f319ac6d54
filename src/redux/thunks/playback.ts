import type {PauseReason} from '../../domain/playback/playbackState';
import {getAdjacentSound, type SoundId} from '../../domain/sound/sounds';
import {selectHasAccess} from '../selectors/app';
import {selectOutput, selectStatus} from '../selectors/playback';
import {enterPaused, enterPlaying, enterPreview} from '../slices/playbackSlice';
import {setSound, setTimer, setVolume} from '../slices/settingsSlice';
import type {AppThunk} from '../types';
import {checkDeadlines} from './deadlines';

const VOLUME_STEP = 0.05;

/** Starts or resumes. Resuming needs no access, because losing access never ends running playback. */
export function startPlayback(): AppThunk {
  return (dispatch, getState) => {
    const nowMs = dispatch(checkDeadlines());
    const state = getState();
    if (selectHasAccess(state) || selectStatus(state) === 'paused') {
      dispatch(
        enterPlaying({nowMs, timerMinutes: state.settings.timerMinutes}),
      );
    }
  };
}

export function pausePlayback(reason: PauseReason): AppThunk {
  return dispatch => {
    const nowMs = dispatch(checkDeadlines());
    dispatch(enterPaused({nowMs, reason}));
  };
}

export function changeTimer(timerMinutes: number | null): AppThunk {
  return dispatch => {
    const nowMs = dispatch(checkDeadlines());
    dispatch(setTimer({nowMs, timerMinutes}));
  };
}

export function startPreview(soundId: SoundId): AppThunk {
  return dispatch => {
    const nowMs = dispatch(checkDeadlines());
    dispatch(enterPreview({nowMs, soundId}));
  };
}

export function stepSound(offset: 1 | -1): AppThunk {
  return (dispatch, getState) => {
    dispatch(
      setSound(getAdjacentSound(selectOutput(getState()).soundId, offset).id),
    );
  };
}

export function stepVolume(direction: 1 | -1): AppThunk {
  return (dispatch, getState) => {
    dispatch(setVolume(getState().settings.volume + direction * VOLUME_STEP));
  };
}
