import {sumValues} from '../../../utils/sumValues';
import type {Hop} from '../hop';
import {getMean} from '../statistics';
import type {VoicedSegment} from '../voicedSegments';

function getMeanLevel(hops: Hop[]): number {
  return getMean(hops.map(hop => hop.level));
}

/** Compares the last quarter with the first: -1 is a decay, as of a struck note, and 1 a rise. */
function getLevelTrend(hops: Hop[]): number {
  const quarterLength = Math.ceil(hops.length / 4);
  return Math.tanh(
    getMeanLevel(hops.slice(-quarterLength)) -
      getMeanLevel(hops.slice(0, quarterLength)),
  );
}

/** Every value is relative to the noise floor, so the microphone's gain does not matter. */
export function measureVoiceQuality(segments: VoicedSegment[]) {
  const allHops = segments.flatMap(({hops}) => hops);
  const level = getMeanLevel(allHops);
  const weightedTrends = segments.map(
    ({hops}) => hops.length * getLevelTrend(hops),
  );
  return {
    harmonicShare: getMean(allHops.map(hop => hop.harmonicShare)),
    logTonality: getMean(allHops.map(hop => Math.log(hop.tonality))),
    level,
    // Separates the gaps between heartbeats, whose level is close to 0.
    logLevel: Math.log(level),
    levelTrend: sumValues(weightedTrends) / allHops.length,
  };
}
