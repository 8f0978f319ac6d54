import {clamp} from '../../../utils/clamp';
import {sumValues} from '../../../utils/sumValues';
import {isInCryBand, MAX_CRY_PITCH_HZ, MIN_CRY_PITCH_HZ} from '../cryRule';
import {getSemitones, type Hop} from '../hop';
import {getStandardDeviation} from '../statistics';
import {
  CLEAR_SALIENCE,
  MIN_VOICED_SALIENCE,
  type VoicedSegment,
} from '../voicedSegments';

function sumSaliences(hops: Hop[]): number {
  return sumValues(
    hops.map(hop => Math.max(hop.salience, MIN_VOICED_SALIENCE)),
  );
}

function getConfidence({salience}: Hop): number {
  return (
    clamp(salience, MIN_VOICED_SALIENCE, CLEAR_SALIENCE) - MIN_VOICED_SALIENCE
  );
}

/** Adults are mostly below the cry band, and animals and sirens above it. */
export function measurePitchRange(segments: VoicedSegment[]) {
  const hops = segments.flatMap(segment => segment.hops);
  const bandHops = hops.filter(isInCryBand);
  const lowHops = hops.filter(hop => hop.pitchHz < MIN_CRY_PITCH_HZ);
  const highHops = hops.filter(hop => hop.pitchHz > MAX_CRY_PITCH_HZ);
  const semitones = hops.map(hop =>
    getSemitones(MIN_CRY_PITCH_HZ, hop.refinedPitchHz),
  );
  return {
    logBandHopCount: Math.log1p(bandHops.length),
    logBandConfidence: Math.log1p(sumValues(bandHops.map(getConfidence))),
    lowPitchShare: sumSaliences(lowHops) / sumSaliences(hops),
    highPitchShare: sumSaliences(highHops) / sumSaliences(hops),
    logPitchSpread: Math.log1p(getStandardDeviation(semitones)),
  };
}
