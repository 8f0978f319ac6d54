import {Platform} from 'react-native';
import TrackPlayer, {Event, RepeatMode} from 'react-native-track-player';

import {SOUND_ASSETS} from '../../assets/sounds/soundAssets';
import type {Sound} from '../../domain/sound/sounds';
import {createEmitter} from '../../utils/createEmitter';
import type {AudioEvent, AudioPlayer} from './AudioPlayer';
import {resolveAsset} from './trackPlayerAssets';
import {createCardPresenter} from './trackPlayerCard';
import {createPlaybackMonitor} from './trackPlayerMonitor';
import {getSetupOptions} from './trackPlayerOptions';

const REMOTE_EVENTS = [
  [Event.RemotePlay, 'remotePlay'],
  [Event.RemotePause, 'remotePause'],
  [Event.RemoteStop, 'remoteStop'],
  [Event.RemoteNext, 'remoteNext'],
  [Event.RemoteJumpBackward, 'remoteSleepToggle'],
] as const;

function forwardEvents(emit: (event: AudioEvent) => void) {
  for (const [libraryEvent, type] of REMOTE_EVENTS) {
    TrackPlayer.addEventListener(libraryEvent, () => emit({type}));
  }
  TrackPlayer.addEventListener(Event.PlaybackProgressUpdated, ({position}) =>
    emit({type: 'progress', positionSeconds: position}),
  );
}

/** Call once, from the entry point. The native player is set up at the first `loadSound`. */
export function createTrackPlayer(): AudioPlayer {
  const {emit, subscribe} = createEmitter<AudioEvent>();
  const cardPresenter = createCardPresenter();
  const monitor = createPlaybackMonitor(emit, applyVolume);
  let isSetUp = false;
  let gain = 1;
  let loadedTrack: {sound: Sound; rate: number} | undefined;

  // The service ends at once: a pending headless task costs Android a callback on every frame.
  TrackPlayer.registerPlaybackService(() => () => Promise.resolve());
  forwardEvents(emit);

  async function applyVolume() {
    if (isSetUp) {
      await TrackPlayer.setVolume(gain);
    }
  }

  async function loadSound(sound: Sound, rate: number) {
    loadedTrack = undefined;
    if (!isSetUp) {
      await TrackPlayer.setupPlayer(getSetupOptions());
      isSetUp = true;
    }
    // `RepeatMode.Track` would remove Next from Android's card and add a pause on iOS.
    await TrackPlayer.setRepeatMode(RepeatMode.Queue);
    await applyVolume();
    await TrackPlayer.load({
      url: resolveAsset(SOUND_ASSETS[sound.id]),
      ...cardPresenter.getMetadata(sound.name),
    });
    monitor.handleLoad();
    await TrackPlayer.setRate(rate);
    await cardPresenter.showCard(sound.name);
    loadedTrack = {sound, rate};
  }

  async function play() {
    if (!loadedTrack) {
      throw new Error('play needs a loaded sound; call loadSound first');
    }
    // Android requests audio focus when a track becomes ready, not on `play`.
    if (Platform.OS === 'android' && monitor.hasLostFocus()) {
      await loadSound(loadedTrack.sound, loadedTrack.rate);
    }
    monitor.setShouldBePlaying(true);
    await TrackPlayer.play();
    if (await monitor.detectUnrequestedPause()) {
      throw new Error('playWhenReady must be true after play, got false');
    }
  }

  async function pause() {
    monitor.setShouldBePlaying(false);
    if (isSetUp) {
      await TrackPlayer.pause();
    }
  }

  async function stop() {
    monitor.setShouldBePlaying(false);
    cardPresenter.handleStop();
    loadedTrack = undefined;
    if (isSetUp) {
      // `reset` would empty the queue, on Android 300 ms late, deleting a sound loaded meanwhile.
      await TrackPlayer.stop();
    }
  }

  async function setVolume(nextGain: number) {
    gain = nextGain;
    await applyVolume();
  }

  async function setRate(rate: number) {
    if (loadedTrack) {
      loadedTrack.rate = rate;
      await TrackPlayer.setRate(rate);
    }
  }

  return {
    loadSound,
    play,
    pause,
    stop,
    setVolume,
    setRate,
    setCard: cardPresenter.setCard,
    subscribe,
  };
}
