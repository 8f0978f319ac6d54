import {measureHop} from '../../../src/domain/cry/hop';
import type {Spectrum} from '../../../src/domain/cry/spectrogram';
import {createSpectrum} from './fixtures';

function measureAt500Hz(ratios: Spectrum) {
  const comb = {
    pitchHz: 500,
    peakBins: [16, 32],
    valleyBins: [8, 24],
    scale: 1,
  };
  return measureHop(
    {powers: ratios, ratios, noiseGain: 1},
    {comb, salience: 3},
  );
}

describe('measureHop', () => {
  it('refines the pitch between two bins', () => {
    const hop = measureAt500Hz(createSpectrum(1, {15: 100, 16: 800, 17: 400}));

    expect(hop.refinedPitchHz).toBeCloseTo(507.8, 1);
  });

  it('measures the share of the power on the harmonics', () => {
    const hop = measureAt500Hz(createSpectrum(1, {16: 51, 32: 51}));

    expect(hop.harmonicShare).toBe(0.5);
  });

  it('gives a flat spectrum a tonality of 1', () => {
    expect(measureAt500Hz(createSpectrum(1)).tonality).toBe(1);
  });
});
