import {writeFileSync} from 'node:fs';
import {SOUND_IDS} from '../../src/domain/sound/sounds';
import {encodeMov} from './mov';
import {getSoundPath} from './paths';
import {synthesizeSound} from './synthesis/synthesizeSound';
import {encodeWav, toPcm} from './wav';

for (const soundId of SOUND_IDS) {
  const pcm = toPcm(synthesizeSound(soundId));
  writeFileSync(getSoundPath(soundId, 'wav'), encodeWav(pcm));
  writeFileSync(getSoundPath(soundId, 'mov'), encodeMov(pcm));
  console.log(`Generated ${soundId}`);
}
