import {execFileSync} from 'node:child_process';
import {SAMPLE_RATE_HZ} from '../../../src/domain/cry/frame';
import {RECORDED_BPM, type Sound} from '../../../src/domain/sound/sounds';
import {getSoundPath} from '../../sounds/paths';
import {applyPhoneSpeaker} from '../protocol/filters';
import {scaleToUnitRms} from '../protocol/samples';

const HEARTBEAT_BPMS = [50, 75, 90];

/** A sound as a phone's speaker plays it, with an RMS of 1. */
export type Loop = {name: string; samples: Float32Array};

/** `atempo` keeps the pitch, as the players on both platforms do. */
function decodeLoop(sound: Sound, rate: number): Float32Array {
  const input = ['-v', 'error', '-i', getSoundPath(sound.id, 'wav')];
  const filters = ['-af', `atempo=${rate},aresample=${SAMPLE_RATE_HZ}`];
  const bytes = execFileSync(
    'ffmpeg',
    [...input, ...filters, '-f', 'f32le', '-'],
    {maxBuffer: Infinity},
  );
  const samples = new Float32Array(new Uint8Array(bytes).buffer);
  return scaleToUnitRms(applyPhoneSpeaker(samples));
}

/** Returns one loop for a noise, and one at each tempo for a heartbeat. */
export function readLoops(sound: Sound): Loop[] {
  if (sound.kind === 'noise') {
    return [{name: sound.id, samples: decodeLoop(sound, 1)}];
  }
  return HEARTBEAT_BPMS.map(bpm => ({
    name: `${sound.id} at ${bpm} BPM`,
    samples: decodeLoop(sound, bpm / RECORDED_BPM),
  }));
}
