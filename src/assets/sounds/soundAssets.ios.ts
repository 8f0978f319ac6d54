import type {SoundId} from '../../domain/sound/sounds';
import brown from './brown.mov';
import clear from './clear.mov';
import close from './close.mov';
import deepWomb from './deepWomb.mov';
import distant from './distant.mov';
import fan from './fan.mov';
import full from './full.mov';
import hairDryer from './hairDryer.mov';
import rain from './rain.mov';
import resting from './resting.mov';
import shush from './shush.mov';
import soft from './soft.mov';
import vacuum from './vacuum.mov';
import warmFlow from './warmFlow.mov';
import waves from './waves.mov';
import white from './white.mov';

/** The iOS player leaves a gap when a track repeats, so each file plays its loop for 16 h. */
export const SOUND_ASSETS: Record<SoundId, number> = {
  deepWomb,
  soft,
  distant,
  warmFlow,
  resting,
  full,
  clear,
  close,
  white,
  brown,
  shush,
  rain,
  waves,
  fan,
  hairDryer,
  vacuum,
};
