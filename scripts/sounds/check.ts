import {statSync} from 'node:fs';
import {SOUND_IDS, type SoundId} from '../../src/domain/sound/sounds';
import {findBoundaryDefects} from './dsp/analysis';
import {decodePcm, measureDurationSeconds, measureLoudness} from './ffmpeg';
import {getSoundPath, type SoundFormat} from './paths';
import {readWav} from './wav';

const PHONE_SPEAKER_FILTERS = ['highpass=f=300', 'highpass=f=300'];
const MOV_SECONDS = 16 * 60 * 60;

/** Compares the first two and the last two repetitions in the MOV with the WAV. */
async function isMovBitIdentical(soundId: SoundId, loopSeconds: number) {
  const movPath = getSoundPath(soundId, 'mov');
  const loop = await decodePcm(getSoundPath(soundId, 'wav'), 0, loopSeconds);
  const expected = Buffer.concat([loop, loop]);
  const seconds = 2 * loopSeconds;
  const head = await decodePcm(movPath, 0, seconds);
  const tail = await decodePcm(movPath, MOV_SECONDS - seconds, seconds);
  return head.equals(expected) && tail.equals(expected);
}

async function measureSound(soundId: SoundId) {
  const wavPath = getSoundPath(soundId, 'wav');
  const loopSeconds = await measureDurationSeconds(wavPath);
  return {
    soundId,
    loopSeconds,
    phoneLufs: (await measureLoudness(wavPath, PHONE_SPEAKER_FILTERS)).lufs,
    ...(await measureLoudness(wavPath)),
    boundaryDefects: findBoundaryDefects(readWav(wavPath)),
    movSeconds: await measureDurationSeconds(getSoundPath(soundId, 'mov')),
    isMovIdentical: await isMovBitIdentical(soundId, loopSeconds),
  };
}

function getSpread(values: number[]): number {
  return Math.max(...values) - Math.min(...values);
}

function getTotalMegabytes(format: SoundFormat): number {
  const sizes = SOUND_IDS.map(id => statSync(getSoundPath(id, format)).size);
  return sizes.reduce((total, size) => total + size) / 1e6;
}

function checkLimit(name: string, value: number, max: number): void {
  const isWithinLimit = value <= max;
  const status = isWithinLimit ? 'ok  ' : 'FAIL';
  console.log(`${status} ${name}: ${Number(value.toFixed(2))} (max ${max})`);
  if (!isWithinLimit) {
    process.exitCode = 1;
  }
}

async function checkSounds(): Promise<void> {
  const rows = [];
  for (const soundId of SOUND_IDS) {
    rows.push(await measureSound(soundId));
  }
  console.table(rows);

  const phoneSpread = getSpread(rows.map(row => row.phoneLufs));
  const spread = getSpread(rows.map(row => row.lufs));
  const truePeakDb = Math.max(...rows.map(row => row.truePeakDb));
  const boundaryDefects = rows.flatMap(row => row.boundaryDefects);
  const wrongDurations = rows.filter(row => row.movSeconds !== MOV_SECONDS);
  const mismatches = rows.filter(row => !row.isMovIdentical);
  checkLimit('Loudness spread on a phone speaker, LU', phoneSpread, 3);
  checkLimit('Loudness spread unfiltered, LU', spread, 8);
  checkLimit('True peak, dBTP', truePeakDb, -1);
  checkLimit('Steps and dips at loop boundaries', boundaryDefects.length, 0);
  checkLimit('MOV files that do not last 16 h', wrongDurations.length, 0);
  checkLimit('MOV files that differ from their WAV', mismatches.length, 0);
  checkLimit('Android total, MB', getTotalMegabytes('wav'), 25);
  checkLimit('iOS total, MB', getTotalMegabytes('mov'), 25);
}

void checkSounds();
