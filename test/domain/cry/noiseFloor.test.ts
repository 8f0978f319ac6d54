import {createNoiseFloor} from '../../../src/domain/cry/noiseFloor';
import type {Spectrum} from '../../../src/domain/cry/spectrogram';
import {createSpectrum, repeatValue} from './fixtures';

const TONE_BIN = 14;
const NOISE_BIN = 50;
const noise = createSpectrum(1);
const tone = createSpectrum(1, {[TONE_BIN]: 100});

/** Fills one frame with each of `spectra`, and returns the last whitened hop. */
function whitenFrames(spectra: Spectrum[]): Spectrum {
  const {whitenSpectra} = createNoiseFloor();
  return spectra
    .flatMap(powers => whitenSpectra(repeatValue(50, powers)))
    .at(-1)!.ratios;
}

function getToneContrast(ratios: Spectrum): number {
  return ratios[TONE_BIN]! / ratios[NOISE_BIN]!;
}

describe('whitenSpectra', () => {
  it('removes a tone that sounded from the start', () => {
    expect(getToneContrast(whitenFrames([tone]))).toBeCloseTo(1);
  });

  it('keeps a new tone for 7 frames', () => {
    const ratios = whitenFrames([noise, ...repeatValue(7, tone)]);

    expect(getToneContrast(ratios)).toBeCloseTo(100);
  });

  it('removes a new tone after 8 frames', () => {
    const ratios = whitenFrames([noise, ...repeatValue(8, tone)]);

    expect(getToneContrast(ratios)).toBeCloseTo(1);
  });

  it('follows a rise in volume at once', () => {
    const ratios = whitenFrames([noise, createSpectrum(100)]);

    expect(Math.max(...ratios)).toBeLessThan(1);
  });
});
