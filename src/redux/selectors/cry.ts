import {canRespondToCry} from '../../domain/playback/soothing';
import type {RootState} from '../types';

export type ListeningStatus = 'listening' | 'soothing' | 'notListening';

/** A phone cannot reopen the microphone in the background, so it stays open until playback is idle. */
export const selectShouldCapture = (state: RootState) =>
  state.settings.cryDetection && state.playback.status !== 'idle';

export const selectShouldAnalyze = (state: RootState) =>
  state.settings.cryDetection && canRespondToCry(state.playback);

/** Returns null when the parent has not asked for cry detection. */
export function selectListeningStatus(
  state: RootState,
): ListeningStatus | null {
  if (state.playback.status === 'soothing') {
    return 'soothing';
  }
  if (!state.settings.cryDetection && !state.cry.isPermissionDenied) {
    return null;
  }
  return state.cry.isCapturing && selectShouldAnalyze(state)
    ? 'listening'
    : 'notListening';
}
