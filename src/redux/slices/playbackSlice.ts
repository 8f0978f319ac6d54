import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import {
  applyDueDeadlines,
  offsetDeadlines,
} from '../../domain/playback/deadlines';
import {IDLE_PLAYBACK} from '../../domain/playback/playbackState';
import {
  beginSoothing,
  endSoothing,
  type CryResponse,
} from '../../domain/playback/soothing';
import {
  applyPause,
  applyPlay,
  applyPlayerError,
  applyTimer,
  beginPreview,
  endPreview,
  type PauseRequest,
  type PreviewRequest,
  type TimerRequest,
} from '../../domain/playback/transitions';
import {expireDeadlines, shiftDeadlines} from './deadlineActions';
import {setBrightness, setColor, setSound, setTimer} from './settingsSlice';

export const playbackSlice = createSlice({
  name: 'playback',
  initialState: IDLE_PLAYBACK,
  reducers: {
    enterPlaying: (state, {payload}: PayloadAction<TimerRequest>) =>
      applyPlay(state, payload),
    enterPaused: (state, {payload}: PayloadAction<PauseRequest>) =>
      applyPause(state, payload),
    enterSoothing: (state, {payload}: PayloadAction<CryResponse>) =>
      beginSoothing(state, payload),
    stopPlayback: () => IDLE_PLAYBACK,
    enterPreview: (state, {payload}: PayloadAction<PreviewRequest>) =>
      beginPreview(state, payload),
    stopPreview: endPreview,
    recordPlayerError: (state, {payload}: PayloadAction<{nowMs: number}>) =>
      applyPlayerError(state, payload.nowMs),
  },
  extraReducers: builder =>
    builder
      .addCase(setTimer, (state, {payload}) => applyTimer(state, payload))
      .addCase(expireDeadlines, (state, {payload}) =>
        applyDueDeadlines(state, payload),
      )
      .addCase(shiftDeadlines, (state, {payload}) =>
        offsetDeadlines(state, payload.offsetMs),
      )
      .addCase(setSound, endPreview)
      .addMatcher(isAnyOf(setSound, setColor, setBrightness), endSoothing),
});

export const {
  enterPaused,
  enterPlaying,
  enterPreview,
  enterSoothing,
  recordPlayerError,
  stopPlayback,
  stopPreview,
} = playbackSlice.actions;
