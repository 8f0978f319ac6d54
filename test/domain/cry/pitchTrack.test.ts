import {trackPitch} from '../../../src/domain/cry/pitchTrack';
import type {Spectrum} from '../../../src/domain/cry/spectrogram';
import {createPeakSpectrum, createSpectrum, repeatValue} from './fixtures';

const cry = createPeakSpectrum([450, 900, 1350, 1800, 2250]);
const adult = createPeakSpectrum([200, 400, 600, 800, 1000]);

/** Rounds to 10 Hz, which is about the spacing of the candidates. */
function trackPitchesHz(spectra: Spectrum[]): number[] {
  return trackPitch(spectra).map(
    ({comb}) => 10 * Math.round(comb.pitchHz / 10),
  );
}

describe('trackPitch', () => {
  it('finds the fundamental of a harmonic sound', () => {
    expect(trackPitchesHz([cry])).toEqual([450]);
  });

  it('finds a fundamental that the playback masks', () => {
    expect(
      trackPitchesHz([createPeakSpectrum([900, 1350, 1800, 2250])]),
    ).toEqual([450]);
  });

  it('does not read an adult voice an octave too high', () => {
    expect(trackPitchesHz([adult])).toEqual([200]);
  });

  it('keeps its pitch through one hop that weakly suggests another', () => {
    const weakAdult = createPeakSpectrum([200, 400, 600, 800, 1000], 4);

    expect(trackPitchesHz([cry, weakAdult, cry])).toEqual([450, 450, 450]);
  });

  it('jumps to the pitch of a new sound', () => {
    const spectra = [...repeatValue(2, adult), ...repeatValue(2, cry)];

    expect(trackPitchesHz(spectra)).toEqual([200, 200, 450, 450]);
  });

  it('gives a flat spectrum no salience', () => {
    expect(trackPitch([createSpectrum(1)])[0]!.salience).toBeCloseTo(0);
  });
});
