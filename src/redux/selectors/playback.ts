import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {getNextDeadlineMs} from '../../domain/playback/deadlines';
import type {Fade} from '../../domain/playback/fade';
import {isRunning, type Output} from '../../domain/playback/playbackState';
import {getSound} from '../../domain/sound/sounds';
import type {RootState} from '../types';

export const selectStatus = (state: RootState) => state.playback.status;

export const selectIsRunning = (state: RootState) =>
  isRunning(state.playback.status);

export const selectTimerEndsAtMs = (state: RootState) =>
  state.playback.deadlines.timer ?? null;

/** The soothe preset overrides the settings here, so it never has to be undone. */
export const selectOutput = (state: RootState): Output =>
  state.playback.sootheOutput ?? state.settings;

export const selectOutputSound = (state: RootState) =>
  getSound(selectOutput(state).soundId);

export const selectOutputColor = (state: RootState) =>
  selectOutput(state).colorHex;

export const selectOutputBrightness = (state: RootState) =>
  selectOutput(state).brightness;

/** The sound in the player, which is a preview while one plays. */
export const selectAudibleSound = (state: RootState) =>
  getSound(state.playback.previewSoundId ?? selectOutput(state).soundId);

export const selectFade = createSelector(
  (state: RootState) => state.playback.deadlines.fade,
  (state: RootState) => state.playback.fadeDurationMs,
  (endsAtMs, durationMs): Fade | null =>
    endsAtMs === undefined ? null : {endsAtMs, durationMs},
  // The default cache would keep every deadline that it has seen.
  {memoize: lruMemoize},
);

const selectPlaybackDeadlineMs = createSelector(
  (state: RootState) => state.playback,
  getNextDeadlineMs,
);

/** Returns Infinity when no deadline is running. */
export const selectNextDeadlineMs = (state: RootState) =>
  Math.min(
    selectPlaybackDeadlineMs(state),
    state.heart.timeoutAtMs ?? Infinity,
  );
