import {createCryRule} from '../../../src/domain/cry/cryRule';
import type {Hop} from '../../../src/domain/cry/hop';
import {createHops} from './fixtures';

const cry = createHops(3, 450);
const silence: Hop[] = [];

function checkFrames(...frames: Hop[][]): boolean | undefined {
  return frames.map(createCryRule().checkFrame).at(-1);
}

describe('createCryRule', () => {
  it('does not hold after one frame', () => {
    expect(checkFrames(cry)).toBe(false);
  });

  it('holds for 2 of 3 frames', () => {
    expect(checkFrames(cry, silence, cry)).toBe(true);
  });

  it('does not hold for 2 of 4 frames', () => {
    expect(checkFrames(cry, silence, silence, cry)).toBe(false);
  });

  it.each([
    [299, false],
    [300, true],
    [600, true],
    [601, false],
  ])('at %d Hz returns %s', (pitchHz, expected) => {
    const frame = createHops(3, pitchHz);

    expect(checkFrames(frame, frame)).toBe(expected);
  });

  it('does not hold at -70 dBFS', () => {
    const frame = createHops(3, 450, {power: 1e-7});

    expect(checkFrames(frame, frame)).toBe(false);
  });

  it('does not count a frame with under 60 ms in the band', () => {
    expect(checkFrames(cry, createHops(2, 450))).toBe(false);
  });
});
