import {sumValues} from '../../../utils/sumValues';
import {HOPS_PER_FRAME} from '../frame';
import {
  getEndIndex,
  isLongSegment,
  type VoicedSegment,
} from '../voicedSegments';

/** A gap this short is a jump in pitch, not a pause. */
const MAX_JUMP_GAP_HOP_COUNT = 2;

/** A baby pauses to breathe, and machines and music do not. `segments` lie within `hopCount` hops. */
export function measurePauses(segments: VoicedSegment[], hopCount: number) {
  const voicedHopCount = sumValues(segments.map(({hops}) => hops.length));
  const gaps = segments
    .slice(1)
    .map(({startIndex}, index) => startIndex - getEndIndex(segments[index]!));
  const jumps = gaps.filter(gap => gap <= MAX_JUMP_GAP_HOP_COUNT);
  return {
    voicedShare: voicedHopCount / (hopCount - segments[0]!.startIndex),
    logPitchJumpCount: Math.log1p(jumps.length),
  };
}

export function measureDurations(segments: VoicedSegment[]) {
  const lengths = segments.map(({hops}) => hops.length);
  const maxSegmentSeconds = Math.max(...lengths) / HOPS_PER_FRAME;
  const longCount = segments.filter(isLongSegment).length;
  return {
    // With the duration and its logarithm, a linear model can favor an intermediate duration.
    maxSegmentSeconds,
    logMaxSegmentSeconds: Math.log(maxSegmentSeconds),
    logLongSegmentCount: Math.log1p(longCount),
  };
}
