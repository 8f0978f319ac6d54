import type {Subscribe} from '../../utils/createEmitter';

export type Device = {
  isForeground: () => boolean;
  subscribeToForeground: Subscribe<boolean>;
  setKeepAwake: (isKeptAwake: boolean) => void;
  setSystemBarsHidden: (isHidden: boolean) => void;
  uses24HourClock: () => boolean;
  /** Opens the app's page in the system settings. */
  openSettings: () => Promise<void>;
};
