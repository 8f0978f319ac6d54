import {getSemitones, type Hop} from './hop';
import {getMean} from './statistics';

export const MIN_VOICED_SALIENCE = 1;
/** Noise does not reach this salience, so a higher one adds no confidence. */
export const CLEAR_SALIENCE = 3;
const MAX_STEP_SEMITONES = 2.5;
const MIN_SEGMENT_HOP_COUNT = 4;
/** 200 ms, longer than a heart sound and most syllables, barks and bursts of laughter. */
const LONG_SEGMENT_HOP_COUNT = 10;

/** A run of voiced hops with a continuous pitch. `startIndex` is its first hop's position in the input. */
export type VoicedSegment = {startIndex: number; hops: Hop[]};

/** The salience is averaged over three hops, so that one weak hop does not split a segment. */
function isVoiced(hops: Hop[], index: number): boolean {
  const neighbors = hops.slice(Math.max(0, index - 1), index + 2);
  return getMean(neighbors.map(hop => hop.salience)) >= MIN_VOICED_SALIENCE;
}

function isContinuous(previousHop: Hop, hop: Hop): boolean {
  return (
    Math.abs(getSemitones(previousHop.pitchHz, hop.pitchHz)) <=
    MAX_STEP_SEMITONES
  );
}

/** Returns the position just after the segment's last hop. */
export function getEndIndex({startIndex, hops}: VoicedSegment): number {
  return startIndex + hops.length;
}

export function isLongSegment({hops}: VoicedSegment): boolean {
  return hops.length >= LONG_SEGMENT_HOP_COUNT;
}

export function findVoicedSegments(hops: Hop[]): VoicedSegment[] {
  const segments: VoicedSegment[] = [];
  hops.forEach((hop, index) => {
    if (!isVoiced(hops, index)) {
      return;
    }
    const segment = segments.at(-1);
    if (
      segment &&
      getEndIndex(segment) === index &&
      isContinuous(hops[index - 1]!, hop)
    ) {
      segment.hops.push(hop);
    } else {
      segments.push({startIndex: index, hops: [hop]});
    }
  });
  return segments.filter(
    segment => segment.hops.length >= MIN_SEGMENT_HOP_COUNT,
  );
}
