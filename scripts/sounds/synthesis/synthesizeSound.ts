import type {
  HeartbeatId,
  NoiseId,
  SoundId,
} from '../../../src/domain/sound/sounds';
import {
  synthesizeFan,
  synthesizeHairDryer,
  synthesizeVacuum,
} from './appliances';
import {synthesizeHeartbeat} from './heartbeat';
import {HEARTBEAT_PRESETS} from './heartbeatPresets';
import {normalizeLoudness} from '../dsp/loudness';
import {synthesizeRain} from './rain';
import {createRandom, type Random} from '../dsp/random';
import {synthesizeShush} from './shush';
import type {Signal} from '../dsp/signal';
import {synthesizeBrown, synthesizeWhite} from './steadyNoises';
import {synthesizeWaves} from './waves';

const NOISE_SYNTHESIZERS: Record<NoiseId, (random: Random) => Signal> = {
  white: synthesizeWhite,
  brown: synthesizeBrown,
  shush: synthesizeShush,
  rain: synthesizeRain,
  waves: synthesizeWaves,
  fan: synthesizeFan,
  hairDryer: synthesizeHairDryer,
  vacuum: synthesizeVacuum,
};

function isHeartbeatId(soundId: SoundId): soundId is HeartbeatId {
  return soundId in HEARTBEAT_PRESETS;
}

/** Returns one period of the sound. `soundId` is the seed, so editing one sound changes no other. */
export function synthesizeSound(soundId: SoundId): Signal {
  const random = createRandom(soundId);
  return normalizeLoudness(
    isHeartbeatId(soundId)
      ? synthesizeHeartbeat(random, HEARTBEAT_PRESETS[soundId])
      : NOISE_SYNTHESIZERS[soundId](random),
  );
}
