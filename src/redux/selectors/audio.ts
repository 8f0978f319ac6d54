import {MINUTE_MS} from '../../constants/time';
import type {AudioTarget} from '../../domain/playback/audioSteps';
import {getFadeRatio} from '../../domain/playback/fade';
import {
  isRunning,
  type PlaybackState,
} from '../../domain/playback/playbackState';
import {RECORDED_BPM} from '../../domain/sound/sounds';
import type {LockScreenCard} from '../../services/audio/AudioPlayer';
import type {RootState} from '../types';
import {selectEffectiveBpm} from './heart';
import {selectAudibleSound, selectFade} from './playback';
import {selectIsAsleep} from './sleepLog';

function getTransport({
  status,
  previewSoundId,
}: PlaybackState): AudioTarget['transport'] {
  if (isRunning(status) || previewSoundId !== null) {
    return 'playing';
  }
  return status === 'paused' ? 'paused' : 'stopped';
}

export function selectAudioTarget(
  state: RootState,
  nowMs: number,
): AudioTarget {
  const sound = selectAudibleSound(state);
  const fade = selectFade(state);
  return {
    transport: getTransport(state.playback),
    soundId: sound.id,
    rate:
      sound.kind === 'heartbeat' ? selectEffectiveBpm(state) / RECORDED_BPM : 1,
    gain: state.settings.volume * getFadeRatio(fade, nowMs),
    isFading: fade !== null,
    isForeground: state.app.isForeground,
  };
}

function getCardSubtitle(
  {status, deadlines}: PlaybackState,
  nowMs: number,
): string {
  if (status === 'paused') {
    return 'Paused';
  }
  if (status === 'fading') {
    return 'Fading out';
  }
  return deadlines.timer === undefined
    ? 'Lullbeat'
    : `${Math.ceil((deadlines.timer - nowMs) / MINUTE_MS)} min left`;
}

export function selectLockScreenCard(
  state: RootState,
  nowMs: number,
): LockScreenCard {
  return {
    subtitle: getCardSubtitle(state.playback, nowMs),
    isAsleep: selectIsAsleep(state),
  };
}
