import type {SoundId} from '../../src/domain/sound/sounds';

export type SoundFormat = 'wav' | 'mov';

/** Returns a path relative to the project root. */
export function getSoundPath(soundId: SoundId, format: SoundFormat): string {
  return `src/assets/sounds/${soundId}.${format}`;
}
