import {SECOND_MS} from '../../constants/time';
import type {SoothePreset} from '../settings/settings';
import {getAdjacentSound, NOISE_SOUNDS, type SoundId} from '../sound/sounds';
import type {PlaybackState} from './playbackState';

const CRY_COOLDOWN_MS = 30 * SECOND_MS;

export type CryResponse = {
  preset: SoothePreset;
  currentSoundId: SoundId;
  nowMs: number;
};

export function canRespondToCry(state: PlaybackState): boolean {
  return (
    state.status === 'playing' &&
    state.previewSoundId === null &&
    state.deadlines.cryCooldown === undefined
  );
}

export function beginSoothing(
  state: PlaybackState,
  {preset, currentSoundId, nowMs}: CryResponse,
): PlaybackState {
  if (!canRespondToCry(state)) {
    return state;
  }
  // A cry always changes the sound.
  const soundId =
    preset.soundId === currentSoundId
      ? getAdjacentSound(currentSoundId, 1, NOISE_SOUNDS).id
      : preset.soundId;
  return {
    ...state,
    status: 'soothing',
    sootheOutput: {
      soundId,
      colorHex: preset.colorHex,
      brightness: preset.brightness,
    },
    deadlines: {
      ...state.deadlines,
      soothe: nowMs + preset.durationSec * SECOND_MS,
      cryCooldown: nowMs + CRY_COOLDOWN_MS,
    },
  };
}

export function endSoothing(state: PlaybackState): PlaybackState {
  if (state.sootheOutput === null) {
    return state;
  }
  return {
    ...state,
    status: state.status === 'soothing' ? 'playing' : state.status,
    sootheOutput: null,
    deadlines: {...state.deadlines, soothe: undefined},
  };
}
