import type {Device} from '../../src/services/device/Device';
import {createEmitter} from '../../src/utils/createEmitter';

export type FakeDevice = Device & {
  isKeptAwake: boolean;
  areSystemBarsHidden: boolean;
  is24HourClock: boolean;
  hasOpenedSettings: boolean;
  setForeground: (isForeground: boolean) => void;
};

export function createFakeDevice(): FakeDevice {
  const {subscribe, emit} = createEmitter<boolean>();
  let isCurrentlyForeground = true;
  const device: FakeDevice = {
    isKeptAwake: false,
    areSystemBarsHidden: false,
    is24HourClock: false,
    hasOpenedSettings: false,
    isForeground: () => isCurrentlyForeground,
    subscribeToForeground: subscribe,
    setKeepAwake(isKeptAwake) {
      device.isKeptAwake = isKeptAwake;
    },
    setSystemBarsHidden(isHidden) {
      device.areSystemBarsHidden = isHidden;
    },
    uses24HourClock: () => device.is24HourClock,
    async openSettings() {
      device.hasOpenedSettings = true;
    },
    setForeground(isForeground) {
      isCurrentlyForeground = isForeground;
      emit(isForeground);
    },
  };
  return device;
}
