import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {AppState, Linking} from 'react-native';
import {uses24HourClock} from 'react-native-localize';
import NativeSystemBars from '../../native/NativeSystemBars';
import type {Device} from './Device';

export function createPhoneDevice(): Device {
  return {
    isForeground: () => AppState.currentState === 'active',
    subscribeToForeground(listener) {
      const subscription = AppState.addEventListener('change', state =>
        listener(state === 'active'),
      );
      return () => subscription.remove();
    },
    setKeepAwake: isKeptAwake =>
      isKeptAwake ? activateKeepAwake() : deactivateKeepAwake(),
    setSystemBarsHidden: isHidden => NativeSystemBars.setBarsHidden(isHidden),
    uses24HourClock,
    openSettings: () => Linking.openSettings(),
  };
}
