import type {Hop} from './hop';

export const MIN_CRY_PITCH_HZ = 300;
export const MAX_CRY_PITCH_HZ = 600;
const MIN_LEVEL_DBFS = -65;
const MIN_POWER = 10 ** (MIN_LEVEL_DBFS / 10);
const MIN_HOPS_PER_FRAME = 3;
const RECENT_FRAME_COUNT = 3;
const MIN_POSITIVE_FRAME_COUNT = 2;

export function isInCryBand({pitchHz}: Hop): boolean {
  return pitchHz >= MIN_CRY_PITCH_HZ && pitchHz <= MAX_CRY_PITCH_HZ;
}

/** The necessary condition for a cry: energy, and a pitch in the cry band, in 2 of the last 3 frames. */
export function createCryRule() {
  let recentResults: boolean[] = [];

  /** Takes the voiced hops of each consecutive frame, and returns whether the condition holds. */
  function checkFrame(voicedHops: Hop[]): boolean {
    const cryHops = voicedHops.filter(
      hop => hop.power >= MIN_POWER && isInCryBand(hop),
    );
    const isPositive = cryHops.length >= MIN_HOPS_PER_FRAME;
    recentResults = [...recentResults, isPositive].slice(-RECENT_FRAME_COUNT);
    return recentResults.filter(Boolean).length >= MIN_POSITIVE_FRAME_COUNT;
  }

  return {checkFrame};
}
