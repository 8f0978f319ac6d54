/** The tempo at which every heartbeat file is rendered. */
export const RECORDED_BPM = 75;

const HEARTBEATS = [
  {id: 'deepWomb', name: 'Deep Womb', description: 'Low and muffled'},
  {id: 'soft', name: 'Soft', description: 'Round, with a quiet second beat'},
  {id: 'distant', name: 'Distant', description: 'As if from the next room'},
  {
    id: 'warmFlow',
    name: 'Warm Flow',
    description: 'A beat with a gentle whoosh',
  },
  {id: 'resting', name: 'Resting', description: 'Even and natural'},
  {id: 'full', name: 'Full', description: 'Strong and wide'},
  {id: 'clear', name: 'Clear', description: 'Two distinct beats'},
  {id: 'close', name: 'Close', description: 'Ear on chest'},
] as const;

const NOISES = [
  {id: 'white', name: 'White', description: 'Bright and steady'},
  {id: 'brown', name: 'Brown', description: 'A deep, even rumble'},
  {id: 'shush', name: 'Shush', description: 'Slow, breathy shushing'},
  {id: 'rain', name: 'Rain', description: 'Steady, with soft drops'},
  {id: 'waves', name: 'Waves', description: 'A slow swell on the shore'},
  {id: 'fan', name: 'Fan', description: 'Moving air and a low hum'},
  {id: 'hairDryer', name: 'Hair Dryer', description: 'A warm rush of air'},
  {id: 'vacuum', name: 'Vacuum', description: 'A motor down the hall'},
] as const;

export type HeartbeatId = (typeof HEARTBEATS)[number]['id'];
export type NoiseId = (typeof NOISES)[number]['id'];
export type SoundId = HeartbeatId | NoiseId;

export type Sound = {
  id: SoundId;
  /** A heartbeat follows the tempo and is the light's clock; a noise is neither. */
  kind: 'heartbeat' | 'noise';
  name: string;
  description: string;
};

export const HEARTBEAT_SOUNDS: Sound[] = HEARTBEATS.map(sound => ({
  ...sound,
  kind: 'heartbeat',
}));

export const NOISE_SOUNDS: Sound[] = NOISES.map(sound => ({
  ...sound,
  kind: 'noise',
}));

export const SOUNDS = [...HEARTBEAT_SOUNDS, ...NOISE_SOUNDS];

export const SOUND_IDS = SOUNDS.map(sound => sound.id);

export function getSound(soundId: SoundId): Sound {
  const sound = SOUNDS.find(({id}) => id === soundId);
  if (!sound) {
    throw new RangeError(`soundId must name a bundled sound, got ${soundId}`);
  }
  return sound;
}

/** Returns the sound `offset` positions after `soundId` in `sounds`, wrapping at both ends. */
export function getAdjacentSound(
  soundId: SoundId,
  offset: 1 | -1,
  sounds = SOUNDS,
): Sound {
  const index = sounds.findIndex(({id}) => id === soundId);
  return sounds[(index + offset + sounds.length) % sounds.length]!;
}
