import {readFileSync} from 'node:fs';
import {WaveFile} from 'wavefile';
import {applyGain, getPeak, SAMPLE_RATE_HZ, type Signal} from './dsp/signal';

const PCM_FULL_SCALE = 32_767;

export function toPcm(signal: Signal): Int16Array {
  const peak = getPeak(signal);
  if (peak > 1) {
    throw new RangeError(`signal must peak at 1 or less, got ${peak}`);
  }
  return new Int16Array(applyGain(signal, PCM_FULL_SCALE).map(Math.round));
}

export function encodeWav(pcm: Int16Array): Uint8Array {
  const wav = new WaveFile();
  wav.fromScratch(1, SAMPLE_RATE_HZ, '16', pcm);
  return wav.toBuffer();
}

export function readWav(path: string): Signal {
  const data = new WaveFile(readFileSync(path)).data as {samples: Uint8Array};
  const pcm = new Int16Array(new Uint8Array(data.samples).buffer);
  return applyGain(new Float64Array(pcm), 1 / PCM_FULL_SCALE);
}
