import {createCryAnalyzer} from '../../../src/domain/cry';
import {clamp} from '../../../src/utils/clamp';
import {
  createCryContour,
  synthesizeCryFrames,
  synthesizeVoiceFrames,
  type Contour,
} from '../../support/synthesizeCry';

const cryFrames = synthesizeCryFrames();

function processFrames(frames: Float32Array[]): boolean[] {
  return frames.map(createCryAnalyzer().processFrame);
}

describe('createCryAnalyzer', () => {
  it('detects a cry in its second frame, and no earlier', () => {
    expect(processFrames(cryFrames.slice(0, 5))).toEqual([
      false,
      false,
      false,
      false,
      true,
    ]);
  });

  it('detects a cry under white noise that is louder than it', () => {
    const frames = synthesizeVoiceFrames(createCryContour(450), 0.07);

    expect(processFrames(frames)).toContain(true);
  });

  it('detects a cry that began before the analysis', () => {
    expect(processFrames(cryFrames.slice(4))).toContain(true);
  });

  it.each<[string, (sample: number) => number]>([
    ['is 20 dB quieter', sample => sample / 10],
    ['has a DC offset', sample => sample + 0.3],
    ['clips', sample => clamp(20 * sample, -1, 1)],
  ])('detects a cry that %s', (_, distortSample) => {
    const frames = cryFrames.map(frame => frame.map(distortSample));

    expect(processFrames(frames)).toContain(true);
  });

  it.each<[string, Contour]>([
    ['a wail at 200 Hz', createCryContour(200)],
    ['a wail at 800 Hz', createCryContour(800)],
    [
      'bursts of 100 ms',
      seconds => ({
        ...createCryContour(450)(seconds),
        gain: Number(seconds % 0.5 < 0.1),
      }),
    ],
    ['a steady tone', () => ({pitchHz: 450, gain: 1})],
    ['an alarm', seconds => ({pitchHz: 450, gain: Math.round(seconds % 1)})],
    [
      'a siren',
      seconds => ({pitchHz: 450 + 120 * Math.sin(1.5 * seconds), gain: 1}),
    ],
    [
      'a note with vibrato',
      seconds => ({
        pitchHz: 450 + 15 * Math.sin(2 * Math.PI * 6 * seconds),
        gain: 1,
      }),
    ],
  ])('ignores %s', (_, contour) => {
    expect(processFrames(synthesizeVoiceFrames(contour))).not.toContain(true);
  });

  it.each([NaN, Infinity])('ignores a frame of %d during a cry', value => {
    const frames = [...cryFrames, new Float32Array(16_000).fill(value)];

    expect(processFrames(frames).at(-1)).toBe(false);
  });

  it('detects a cry after a frame of NaN', () => {
    const frames = [new Float32Array(16_000).fill(NaN), ...cryFrames];

    expect(processFrames(frames)).toContain(true);
  });

  it('rejects a frame of the wrong length', () => {
    expect(() => processFrames([new Float32Array(8000)])).toThrow(
      'samples.length must be 16000, got 8000',
    );
  });
});
