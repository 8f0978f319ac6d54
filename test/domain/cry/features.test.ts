import {measureFeatures} from '../../../src/domain/cry/features';
import type {Hop} from '../../../src/domain/cry/hop';
import {createHop, createHops} from './fixtures';

function measureSegment(hops: Hop[]) {
  return measureFeatures([{startIndex: 0, hops}], hops.length);
}

/** Measures one second of a pitch that is `getSemitones` above 440 Hz. */
function measureContour(getSemitones: (seconds: number) => number) {
  return measureSegment(
    Array.from({length: 50}, (_, index) =>
      createHop(440 * 2 ** (getSemitones(index / 50) / 12)),
    ),
  );
}

const mixedSegments = [
  {startIndex: 50, hops: createHops(30, 200)},
  {startIndex: 100, hops: createHops(60, 450)},
  {startIndex: 160, hops: createHops(10, 800)},
];

describe('measureFeatures', () => {
  it('measures the share of the voice below the cry band', () => {
    expect(measureFeatures(mixedSegments, 250).lowPitchShare).toBe(0.3);
  });

  it('measures the share of the voice above the cry band', () => {
    expect(measureFeatures(mixedSegments, 250).highPitchShare).toBe(0.1);
  });

  it('measures the voiced share from the first segment on', () => {
    expect(measureFeatures(mixedSegments, 250).voicedShare).toBe(0.5);
  });

  it('counts a pitch jump only where no pause separates two segments', () => {
    const {logPitchJumpCount} = measureFeatures(mixedSegments, 250);

    expect(Math.expm1(logPitchJumpCount)).toBeCloseTo(1);
  });

  it('counts only the long segments in the cry band', () => {
    const {logLongSegmentCount} = measureFeatures(mixedSegments, 250);

    expect(Math.expm1(logLongSegmentCount)).toBeCloseTo(1);
  });

  it('measures the longest segment', () => {
    expect(measureFeatures(mixedSegments, 250).maxSegmentSeconds).toBe(1.2);
  });

  it('measures the distance from 440 Hz in semitones', () => {
    expect(measureContour(() => -3).pitchOffset).toBeCloseTo(3);
  });

  it('recognizes a held note', () => {
    expect(measureContour(() => 0).heldPitchShare).toBeGreaterThan(0.9);
  });

  it('recognizes a linear sweep', () => {
    expect(
      measureContour(seconds => 4 * seconds).linearPitchShare,
    ).toBeGreaterThan(0.9);
  });

  it('recognizes a falling pitch', () => {
    expect(
      measureContour(seconds => -4 * seconds).fallingPitchShare,
    ).toBeGreaterThan(0.9);
  });

  it('recognizes vibrato at 6 Hz', () => {
    const {vibratoShare} = measureContour(seconds =>
      Math.sin(2 * Math.PI * 6 * seconds),
    );

    expect(vibratoShare).toBeGreaterThan(0.7);
  });

  it('finds no vibrato in a sweep', () => {
    expect(measureContour(seconds => 4 * seconds).vibratoShare).toBe(0);
  });

  it('recognizes a decaying level', () => {
    const hops = [
      ...createHops(4, 450, {level: 6}),
      ...createHops(4, 450, {level: 1}),
    ];

    expect(measureSegment(hops).levelTrend).toBeCloseTo(-1);
  });

  it('returns only finite values for the shortest segment', () => {
    const values = Object.values(measureSegment(createHops(4, 450)));

    expect(values.every(Number.isFinite)).toBe(true);
  });
});
