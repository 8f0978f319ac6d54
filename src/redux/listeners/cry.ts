import {selectIsForeground} from '../selectors/app';
import {selectShouldAnalyze, selectShouldCapture} from '../selectors/cry';
import {selectIsRunning} from '../selectors/playback';
import {setCapturing} from '../slices/crySlice';
import {applyMicrophonePermission} from '../thunks/cry';
import type {RootState, StartListening} from '../types';
import {matchChange} from './predicates';

/** Capture that the system refused or interrupted is retried on a resume and on a return to the foreground. */
function shouldUpdateCapture(
  _action: unknown,
  state: RootState,
  previousState: RootState,
) {
  const shouldCapture = selectShouldCapture(state);
  const shouldRetry = [selectIsRunning, selectIsForeground].some(
    select => select(state) && !select(previousState),
  );
  return (
    shouldCapture !== selectShouldCapture(previousState) ||
    (shouldCapture && shouldRetry)
  );
}

export function addCryListeners(startListening: StartListening) {
  startListening({
    predicate: shouldUpdateCapture,
    effect: async (
      _action,
      {cancelActiveListeners, dispatch, extra, getState, pause},
    ) => {
      cancelActiveListeners();
      if (!selectShouldCapture(getState())) {
        dispatch(setCapturing(false));
        await extra.cryDetector.stopDetection();
        return;
      }
      const result = await pause(extra.cryDetector.startDetection());
      dispatch(setCapturing(result === 'started'));
      if (result === 'permissionDenied') {
        dispatch(applyMicrophonePermission(false));
      }
    },
  });

  startListening({
    predicate: matchChange(selectShouldAnalyze),
    effect: (_action, {extra, getState}) =>
      extra.cryDetector.setAnalysisEnabled(selectShouldAnalyze(getState())),
  });
}
