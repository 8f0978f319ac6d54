import type {CryEvent} from '../../services/cry/CryDetector';
import {selectShouldAnalyze} from '../selectors/cry';
import {setCapturing, setPermissionDenied} from '../slices/crySlice';
import {enterSoothing} from '../slices/playbackSlice';
import {setCryDetection} from '../slices/settingsSlice';
import type {AppThunk} from '../types';
import {checkDeadlines} from './deadlines';

export function applyMicrophonePermission(isGranted: boolean): AppThunk {
  return dispatch => {
    dispatch(setPermissionDenied(!isGranted));
    dispatch(setCryDetection(isGranted));
  };
}

export function changeCryDetection(
  isEnabled: boolean,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {cryDetector}) => {
    if (isEnabled) {
      dispatch(
        applyMicrophonePermission(await cryDetector.requestPermission()),
      );
    } else {
      dispatch(setCryDetection(false));
    }
  };
}

export function handleCryEvent(event: CryEvent): AppThunk {
  return (dispatch, getState) => {
    const nowMs = dispatch(checkDeadlines());
    if (event.type === 'captureStateChange') {
      dispatch(setCapturing(event.isCapturing));
    } else if (event.type === 'cry' && selectShouldAnalyze(getState())) {
      const {soothePreset, soundId} = getState().settings;
      dispatch(
        enterSoothing({preset: soothePreset, currentSoundId: soundId, nowMs}),
      );
    }
  };
}
