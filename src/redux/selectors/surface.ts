import {getNextColorHex} from '../../domain/light/lightColors';
import {getIdleTimeMs} from '../../domain/playback/deadlines';
import {getAdjacentSound, getSound} from '../../domain/sound/sounds';
import type {SurfaceSnapshot} from '../../domain/surface/surfaceSnapshot';
import type {RootState} from '../types';
import {selectHasAccess} from './app';
import {selectOutput, selectTimerEndsAtMs} from './playback';
import {selectOpenEntry} from './sleepLog';

export function selectSurfaceSnapshot(state: RootState): SurfaceSnapshot {
  const {settings, playback} = state;
  const {soundId, colorHex, brightness} = selectOutput(state);
  const nextSound = getAdjacentSound(soundId, 1);
  const openEntry = selectOpenEntry(state);
  return {
    status: playback.status,
    hasEntitlement: selectHasAccess(state),
    soundName: getSound(soundId).name,
    nextSoundId: nextSound.id,
    nextSoundName: nextSound.name,
    colorHex,
    nextColorHex: getNextColorHex(colorHex),
    brightness,
    tempoBpm: settings.tempoBpm,
    volume: settings.volume,
    timerEndsAtMs: selectTimerEndsAtMs(state),
    idleAtMs: getIdleTimeMs(playback, settings.fadeSeconds),
    asleepSinceMs: openEntry ? Date.parse(openEntry.startAt) : null,
    cryDetection: settings.cryDetection,
    followHeart: settings.followHeart,
  };
}
