import {getHeartTempoBpm} from '../../domain/heart/heartTempo';
import type {RootState} from '../types';

export const selectFollowHeart = (state: RootState) =>
  state.settings.followHeart;

export const selectEffectiveBpm = (state: RootState) =>
  getHeartTempoBpm(state.heart.recentBpms) ?? state.settings.tempoBpm;

/** The wearer's latest reading, before it is clamped and averaged. */
export const selectLiveBpm = (state: RootState) =>
  state.heart.recentBpms.at(-1) ?? null;

export const selectIsHeartTimedOut = (state: RootState) =>
  state.settings.followHeart && state.heart.timeoutAtMs === null;
