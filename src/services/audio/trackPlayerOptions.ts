import {Platform} from 'react-native';
import {
  AppKilledPlaybackBehavior,
  Capability,
  type PlayerOptions,
  type UpdateOptions,
} from 'react-native-track-player';

import {resolveDrawable} from './trackPlayerAssets';

const PROGRESS_INTERVAL_SECONDS = 0.25;

export function getSetupOptions(): PlayerOptions {
  return {
    // The library would resume without regard to the timer or the user's pause.
    autoHandleInterruptions: false,
    // Android would discard the card's subtitle at every repeat.
    autoUpdateMetadata: Platform.OS === 'ios',
  };
}

/** Returns every option, because `updateOptions` resets those that it is not given. */
export function getUpdateOptions(isAsleep: boolean): UpdateOptions {
  const commonOptions = {
    capabilities: [Capability.Play, Capability.Pause, Capability.SkipToNext],
    progressUpdateEventInterval: PROGRESS_INTERVAL_SECONDS,
  };
  if (Platform.OS === 'ios') {
    return commonOptions;
  }

  // The library has no custom buttons, so Asleep/Awake is rewind with another icon.
  const capabilities = [...commonOptions.capabilities, Capability.JumpBackward];
  return {
    ...commonOptions,
    capabilities,
    compactCapabilities: capabilities,
    icon: resolveDrawable('ic_heart'),
    rewindIcon: resolveDrawable(isAsleep ? 'ic_awake' : 'ic_asleep'),
    android: {
      appKilledPlaybackBehavior: AppKilledPlaybackBehavior.ContinuePlayback,
    },
  };
}
