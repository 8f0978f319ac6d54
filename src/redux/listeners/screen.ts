import {ROUTES} from '../../constants/routes';
import {selectIsForeground, selectRouteName} from '../selectors/app';
import {selectIsRunning} from '../selectors/playback';
import {stopPreview} from '../slices/playbackSlice';
import {setFullScreen} from '../slices/settingsSlice';
import type {RootState, StartListening} from '../types';
import {matchChange} from './predicates';

function selectIsLightVisible(state: RootState) {
  const routeName = selectRouteName(state);
  const hasLight =
    routeName === ROUTES.player || routeName === ROUTES.fullScreen;
  return hasLight && selectIsRunning(state) && selectIsForeground(state);
}

export function addScreenListeners(startListening: StartListening) {
  startListening({
    predicate: matchChange(selectIsLightVisible),
    effect: (_action, {extra, getState}) =>
      extra.device.setKeepAwake(selectIsLightVisible(getState())),
  });

  startListening({
    predicate: matchChange(selectRouteName),
    effect: (_action, {dispatch, extra, getState}) => {
      const routeName = selectRouteName(getState());
      const isFullScreen = routeName === ROUTES.fullScreen;
      dispatch(stopPreview());
      extra.device.setSystemBarsHidden(isFullScreen);
      // The setting outlasts the screens, which Android can destroy while the sound plays.
      if (routeName !== null) {
        dispatch(setFullScreen(isFullScreen));
      }
    },
  });
}
