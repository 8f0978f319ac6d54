import {
  getPeak,
  getRms,
  toDecibels,
  toSampleCount,
  type Signal,
} from './signal';

const HOP_SECONDS = 0.001;
const PEAK_WINDOW_SECONDS = 0.03;
const DIP_WINDOW_SECONDS = 0.01;

type Continuity = {maxStepDb: number; minLevelDb: number};

/** Returns the RMS of every window of `windowSeconds` that starts at a multiple of `hopSeconds`. */
export function getWindowedRms(
  signal: Signal,
  windowSeconds: number,
  hopSeconds: number,
): Float64Array {
  const windowLength = toSampleCount(windowSeconds);
  const hopLength = toSampleCount(hopSeconds);
  const length = Math.floor((signal.length - windowLength) / hopLength) + 1;
  return Float64Array.from({length}, (_, index) => {
    const startIndex = index * hopLength;
    return getRms(signal.subarray(startIndex, startIndex + windowLength));
  });
}

/** Returns the time of the center of the loudest 30 ms of `signal`. */
export function findPeakSeconds(signal: Signal): number {
  const levels = getWindowedRms(signal, PEAK_WINDOW_SECONDS, HOP_SECONDS);
  const peakIndex = levels.indexOf(getPeak(levels));
  return peakIndex * HOP_SECONDS + PEAK_WINDOW_SECONDS / 2;
}

/** Returns the last 10 ms of `loop` followed by its first 10 ms, as a repeat plays them. */
export function getLoopBoundary(loop: Signal): Signal {
  const sampleCount = toSampleCount(DIP_WINDOW_SECONDS);
  return Float64Array.of(
    ...loop.subarray(-sampleCount),
    ...loop.subarray(0, sampleCount),
  );
}

/** Returns the largest step between adjacent samples and the lowest 10 ms level, in dBFS. */
function measureContinuity(signal: Signal): Continuity {
  const steps = signal
    .subarray(1)
    .map((sample, index) => sample - signal[index]!);
  const levels = getWindowedRms(signal, DIP_WINDOW_SECONDS, HOP_SECONDS);
  return {
    maxStepDb: toDecibels(getPeak(steps)),
    minLevelDb: toDecibels(levels.reduce((min, level) => Math.min(min, level))),
  };
}

/** Lists what the boundary of `loop` has in excess of anything inside it. */
export function findBoundaryDefects(loop: Signal): ('step' | 'dip')[] {
  const boundary = measureContinuity(getLoopBoundary(loop));
  const interior = measureContinuity(loop);
  return [
    ...(boundary.maxStepDb > interior.maxStepDb ? ['step' as const] : []),
    ...(boundary.minLevelDb < interior.minLevelDb ? ['dip' as const] : []),
  ];
}
