import {Platform} from 'react-native';
import TrackPlayer, {
  Event,
  type RemoteDuckEvent,
} from 'react-native-track-player';

import type {AudioEvent} from './AudioPlayer';

type PlaybackMonitor = {
  /** Must be called just before the library call that starts or ends playback. */
  setShouldBePlaying: (shouldBePlaying: boolean) => void;
  /** Resolves to true, once for each pause, if the player has paused by itself. */
  detectUnrequestedPause: () => Promise<boolean>;
  /** True from a permanent loss of the output until the next load. */
  hasLostFocus: () => boolean;
  handleLoad: () => void;
};

/** Reports what the system does to playback: interruptions, output losses and errors. */
export function createPlaybackMonitor(
  emit: (event: AudioEvent) => void,
  restoreVolume: () => Promise<void>,
): PlaybackMonitor {
  let shouldBePlaying = false;
  let isInterrupted = false;
  let hasLostFocus = false;
  let hasFailed = false;

  async function detectUnrequestedPause() {
    // The player is asked because the event for our own pause can arrive after the next `play`.
    const isPaused = shouldBePlaying && !(await TrackPlayer.getPlayWhenReady());
    // A pause, an interruption or an error during the query already explains the result.
    if (!isPaused || !shouldBePlaying) {
      return false;
    }
    shouldBePlaying = false;
    return true;
  }

  async function handlePause() {
    if (await detectUnrequestedPause()) {
      emit({type: 'outputLoss'});
    }
  }

  function handleError() {
    shouldBePlaying = false;
    // iOS reports a failure in mid-playback twice, which would look like a failed reload.
    if (!hasFailed) {
      hasFailed = true;
      emit({type: 'error'});
    }
  }

  function handleFocusChange({paused, permanent}: RemoteDuckEvent) {
    if (permanent) {
      shouldBePlaying = false;
      isInterrupted = false;
      hasLostFocus = true;
      emit({type: 'outputLoss'});
    } else if (paused) {
      shouldBePlaying = false;
      isInterrupted = true;
      emit({type: 'interruptionStart'});
    } else {
      handleFocusGain();
    }
  }

  function handleFocusGain() {
    // KotlinAudio halves the volume for a duck and does not restore it.
    restoreVolume().catch(handleError);
    // Android also sends `paused: false` at both ends of a duck.
    if (isInterrupted) {
      isInterrupted = false;
      emit({type: 'interruptionEnd'});
    }
  }

  TrackPlayer.addEventListener(Event.PlaybackPlayWhenReadyChanged, event => {
    if (!event.playWhenReady) {
      handlePause().catch(handleError);
    }
  });
  TrackPlayer.addEventListener(Event.RemoteDuck, handleFocusChange);
  TrackPlayer.addEventListener(Event.PlaybackError, handleError);
  // This event reports a refused foreground service. iOS logs an error for a listener to it.
  if (Platform.OS === 'android') {
    TrackPlayer.addEventListener(Event.PlayerError, handleError);
  }

  return {
    setShouldBePlaying: value => {
      shouldBePlaying = value;
    },
    detectUnrequestedPause,
    hasLostFocus: () => hasLostFocus,
    handleLoad: () => {
      hasLostFocus = false;
      hasFailed = false;
    },
  };
}
