import {createSpectrogram} from '../../../src/domain/cry/spectrogram';
import {sumValues} from '../../../src/utils/sumValues';
import {synthesizeFrames} from '../../support/synthesizeCry';

const [toneFrame] = synthesizeFrames(1, seconds =>
  Math.sin(2 * Math.PI * 500 * seconds),
);

describe('computeSpectra', () => {
  it('returns one spectrum for each 20 ms', () => {
    expect(createSpectrogram().computeSpectra(toneFrame!)).toHaveLength(50);
  });

  it('puts a 500 Hz tone in bin 16', () => {
    const powers = createSpectrogram().computeSpectra(toneFrame!)[25]!;

    expect(powers.indexOf(Math.max(...powers))).toBe(16);
  });

  it('scales the bin powers to sum to the mean square', () => {
    const powers = createSpectrogram().computeSpectra(toneFrame!)[25]!;

    expect(sumValues(powers)).toBeCloseTo(0.5);
  });

  it('removes a DC offset', () => {
    const {computeSpectra} = createSpectrogram();
    const frame = new Float32Array(16_000).fill(0.5);
    computeSpectra(frame);

    const powers = computeSpectra(frame)[25]!;

    expect(sumValues(powers)).toBeCloseTo(0, 8);
  });

  it('starts the first window in the previous frame', () => {
    const {computeSpectra} = createSpectrogram();
    computeSpectra(toneFrame!);

    const powers = computeSpectra(new Float32Array(16_000))[0]!;

    expect(sumValues(powers)).toBeGreaterThan(0.1);
  });
});
