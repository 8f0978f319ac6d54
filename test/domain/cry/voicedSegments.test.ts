import type {Hop} from '../../../src/domain/cry/hop';
import {
  findVoicedSegments,
  getEndIndex,
} from '../../../src/domain/cry/voicedSegments';
import {createHops} from './fixtures';

const createVoice = (count: number, pitchHz = 450) =>
  createHops(count, pitchHz, {salience: 2});
const createPause = (count: number) => createHops(count, 450, {salience: 0});

function findRanges(...parts: Hop[][]): number[][] {
  return findVoicedSegments(parts.flat()).map(segment => [
    segment.startIndex,
    getEndIndex(segment),
  ]);
}

describe('findVoicedSegments', () => {
  it('splits at a pause', () => {
    expect(findRanges(createVoice(5), createPause(3), createVoice(5))).toEqual([
      [0, 5],
      [8, 13],
    ]);
  });

  it('splits at a jump in pitch', () => {
    expect(findRanges(createVoice(5, 400), createVoice(5, 500))).toEqual([
      [0, 5],
      [5, 10],
    ]);
  });

  it('continues through one weak hop', () => {
    expect(findRanges(createVoice(5), createPause(1), createVoice(5))).toEqual([
      [0, 11],
    ]);
  });

  it('drops a segment shorter than 80 ms', () => {
    expect(findRanges(createPause(3), createVoice(3), createPause(3))).toEqual(
      [],
    );
  });
});
