import {findBoundaryDefects} from '../../../scripts/sounds/dsp/analysis';
import {createSignal} from '../../../scripts/sounds/dsp/signal';

function createSine(frequencyHz: number) {
  return createSignal(1, time => Math.sin(2 * Math.PI * frequencyHz * time));
}

describe('findBoundaryDefects', () => {
  it('reports a step when the loop ends in the middle of a cycle', () => {
    expect(findBoundaryDefects(createSine(100.25))).toContain('step');
  });

  it('reports a dip when the loop has 5 ms of silence at each end', () => {
    const loop = createSine(100).fill(0, 0, 160).fill(0, -160);

    expect(findBoundaryDefects(loop)).toContain('dip');
  });
});
