import {
  findBoundaryDefects,
  findPeakSeconds,
  getLoopBoundary,
} from '../../../scripts/sounds/dsp/analysis';
import {
  getPeak,
  getRms,
  toDecibels,
  toSampleCount,
} from '../../../scripts/sounds/dsp/signal';
import {getSoundPath} from '../../../scripts/sounds/paths';
import {readWav} from '../../../scripts/sounds/wav';
import {RISE_RATIO} from '../../../src/domain/beat/glow';
import {
  HEARTBEAT_SOUNDS,
  RECORDED_BPM,
  SOUND_IDS,
} from '../../../src/domain/sound/sounds';

const BEAT_SECONDS = 60 / RECORDED_BPM;
const BEAT_LENGTH = toSampleCount(BEAT_SECONDS);

it.each(SOUND_IDS)('%s.wav repeats without a step or a dip', soundId => {
  const loop = readWav(getSoundPath(soundId, 'wav'));

  expect(findBoundaryDefects(loop)).toEqual([]);
});

describe.each(HEARTBEAT_SOUNDS.map(({id}) => id))('%s.wav', soundId => {
  const loop = readWav(getSoundPath(soundId, 'wav'));
  const beats = Array.from({length: loop.length / BEAT_LENGTH}, (_, index) =>
    loop.subarray(index * BEAT_LENGTH, (index + 1) * BEAT_LENGTH),
  );

  it('holds 16 whole beats', () => {
    expect(loop.length / BEAT_LENGTH).toBe(16);
  });

  it('peaks within 10 ms of the light in every beat', () => {
    const errorsSeconds = beats.map(beat =>
      Math.abs(findPeakSeconds(beat) - RISE_RATIO * BEAT_SECONDS),
    );

    expect(Math.max(...errorsSeconds)).toBeLessThan(0.01);
  });

  it('varies its level between beats by 0.5 to 3 dB', () => {
    const levelsDb = beats.map(beat => toDecibels(getRms(beat)));
    const rangeDb = Math.max(...levelsDb) - Math.min(...levelsDb);

    expect(rangeDb).toBeGreaterThan(0.5);
    expect(rangeDb).toBeLessThan(3);
  });

  it('is below -50 dBFS at the loop boundary', () => {
    expect(toDecibels(getPeak(getLoopBoundary(loop)))).toBeLessThan(-50);
  });
});
