import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {TimerRequest} from '../../domain/playback/transitions';
import {
  BRIGHTNESS_RANGE,
  DEFAULT_SETTINGS,
  FADE_SECONDS_RANGE,
  SIZE_RATIO_RANGE,
  TEMPO_BPM_RANGE,
  VOLUME_RANGE,
  type Range,
  type SoothePreset,
} from '../../domain/settings/settings';
import type {SoundId} from '../../domain/sound/sounds';
import {clamp} from '../../utils/clamp';

function clampInteger(value: number, {min, max}: Range) {
  return clamp(Math.round(value), min, max);
}

/** Rounds to whole percent, so that repeated 5% steps gather no floating-point error. */
function clampRatio(value: number, {min, max}: Range) {
  return clamp(Math.round(value * 100) / 100, min, max);
}

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    setSound(state, {payload}: PayloadAction<SoundId>) {
      state.soundId = payload;
    },
    setColor(state, {payload}: PayloadAction<string>) {
      state.colorHex = payload.toUpperCase();
    },
    setBrightness(state, {payload}: PayloadAction<number>) {
      state.brightness = clampRatio(payload, BRIGHTNESS_RANGE);
    },
    setSizeRatio(state, {payload}: PayloadAction<number>) {
      state.sizeRatio = clampRatio(payload, SIZE_RATIO_RANGE);
    },
    setVolume(state, {payload}: PayloadAction<number>) {
      state.volume = clampRatio(payload, VOLUME_RANGE);
    },
    setTempo(state, {payload}: PayloadAction<number>) {
      state.tempoBpm = clampInteger(payload, TEMPO_BPM_RANGE);
    },
    setFadeSeconds(state, {payload}: PayloadAction<number>) {
      state.fadeSeconds = clampInteger(payload, FADE_SECONDS_RANGE);
    },
    setTimer(state, {payload}: PayloadAction<TimerRequest>) {
      state.timerMinutes = payload.timerMinutes;
    },
    setFollowHeart(state, {payload}: PayloadAction<boolean>) {
      state.followHeart = payload;
    },
    setFullScreen(state, {payload}: PayloadAction<boolean>) {
      state.fullScreen = payload;
    },
    setCryDetection(state, {payload}: PayloadAction<boolean>) {
      state.cryDetection = payload;
    },
    updateSoothePreset(state, {payload}: PayloadAction<Partial<SoothePreset>>) {
      Object.assign(state.soothePreset, payload);
    },
    markNotificationsRequested(state) {
      state.hasRequestedNotifications = true;
    },
  },
});

export const {
  markNotificationsRequested,
  setBrightness,
  setColor,
  setCryDetection,
  setFadeSeconds,
  setFollowHeart,
  setFullScreen,
  setSizeRatio,
  setSound,
  setTempo,
  setTimer,
  setVolume,
  updateSoothePreset,
} = settingsSlice.actions;
