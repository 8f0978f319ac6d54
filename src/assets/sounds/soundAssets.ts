import type {SoundId} from '../../domain/sound/sounds';
import brown from './brown.wav';
import clear from './clear.wav';
import close from './close.wav';
import deepWomb from './deepWomb.wav';
import distant from './distant.wav';
import fan from './fan.wav';
import full from './full.wav';
import hairDryer from './hairDryer.wav';
import rain from './rain.wav';
import resting from './resting.wav';
import shush from './shush.wav';
import soft from './soft.wav';
import vacuum from './vacuum.wav';
import warmFlow from './warmFlow.wav';
import waves from './waves.wav';
import white from './white.wav';

/** One loop per sound, as WAV because ExoPlayer repeats that format without a gap. */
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
