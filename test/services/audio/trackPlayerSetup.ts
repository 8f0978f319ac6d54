import {AppRegistry, Image, Platform} from 'react-native';

import {getSound} from '../../../src/domain/sound/sounds';
import type {AudioEvent} from '../../../src/services/audio/AudioPlayer';
import {createTrackPlayer} from '../../../src/services/audio/createTrackPlayer';
import {resetNativePlayer} from './trackPlayerNativeMock';

// The library's JavaScript runs unchanged. It reads its native module on import.
jest.mock('react-native-track-player', () => {
  const {NativeModules} =
    jest.requireActual<typeof import('react-native')>('react-native');
  NativeModules.TrackPlayerModule = jest.requireActual<
    typeof import('./trackPlayerNativeMock')
  >('./trackPlayerNativeMock').nativePlayer;
  return jest.requireActual<object>('react-native-track-player');
});
jest.mock('../../../src/assets/sounds/soundAssets', () => ({
  SOUND_ASSETS: {deepWomb: 1, rain: 2},
}));
jest.mock('../../../src/assets/images/artwork.png', () => 3);

export const PLATFORMS = ['ios', 'android'] as const;

type PlatformName = (typeof PLATFORMS)[number];

/** Creates the adapter with JS timers frozen, as they are in Android's background. */
export function createPlayer(platform: PlatformName) {
  resetNativePlayer();
  jest.useFakeTimers({doNotFake: ['setImmediate']});
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockReturnValue();
  jest.spyOn(Image, 'resolveAssetSource').mockImplementation(asset => ({
    uri: `asset_${Number(asset)}`,
    width: 0,
    height: 0,
    scale: 1,
  }));

  const player = createTrackPlayer();
  const events: AudioEvent[] = [];
  player.subscribe(event => events.push(event));
  return {player, events};
}

/** Creates the adapter and plays Deep Womb at rate 0.8. */
export async function startPlayer(platform: PlatformName) {
  const {player, events} = createPlayer(platform);
  await player.loadSound(getSound('deepWomb'), 0.8);
  await player.play();
  return {player, events};
}
