import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {
  appendBpm,
  HEART_TIMEOUT_MS,
  type HeartSample,
} from '../../domain/heart/heartTempo';
import type {WatchStatus} from '../../services/heart/HeartSource';
import {expireDeadlines, shiftDeadlines} from './deadlineActions';

/** This slice is never persisted or published. */
type HeartState = {
  recentBpms: number[];
  /** Null once the timeout has passed, and while Follow heart is off. */
  timeoutAtMs: number | null;
  watchStatus: WatchStatus;
};

const initialState: HeartState = {
  recentBpms: [],
  timeoutAtMs: null,
  watchStatus: 'noWatch',
};

function clearSamples(state: HeartState) {
  state.recentBpms = [];
  state.timeoutAtMs = null;
}

export const heartSlice = createSlice({
  name: 'heart',
  initialState,
  reducers: {
    clearHeartSamples: clearSamples,
    startHeartTimeout(state, {payload}: PayloadAction<{nowMs: number}>) {
      state.timeoutAtMs = payload.nowMs + HEART_TIMEOUT_MS;
    },
    addHeartSample(state, {payload}: PayloadAction<HeartSample>) {
      state.recentBpms = appendBpm(state.recentBpms, payload.bpm);
      state.timeoutAtMs = payload.receivedAt + HEART_TIMEOUT_MS;
    },
    setWatchStatus(state, {payload}: PayloadAction<WatchStatus>) {
      state.watchStatus = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(expireDeadlines, (state, {payload}) => {
        if (state.timeoutAtMs !== null && state.timeoutAtMs <= payload.nowMs) {
          clearSamples(state);
        }
      })
      .addCase(shiftDeadlines, (state, {payload}) => {
        if (state.timeoutAtMs !== null) {
          state.timeoutAtMs += payload.offsetMs;
        }
      }),
});

export const {
  addHeartSample,
  clearHeartSamples,
  setWatchStatus,
  startHeartTimeout,
} = heartSlice.actions;
