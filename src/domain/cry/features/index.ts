import {isInCryBand} from '../cryRule';
import type {VoicedSegment} from '../voicedSegments';
import {measureContour} from './contour';
import {measurePitchRange} from './pitchRange';
import {measureDurations, measurePauses} from './rhythm';
import {measureVoiceQuality} from './voiceQuality';

export type Features = ReturnType<typeof measureFeatures>;
export type FeatureName = keyof Features;

/** Describes the voiced `segments` of the last `hopCount` hops. At least one must reach the cry band. */
export function measureFeatures(segments: VoicedSegment[], hopCount: number) {
  const bandSegments = segments.filter(({hops}) => hops.some(isInCryBand));
  return {
    ...measurePitchRange(segments),
    ...measurePauses(segments, hopCount),
    ...measureDurations(bandSegments),
    ...measureContour(bandSegments),
    ...measureVoiceQuality(bandSegments),
  };
}
