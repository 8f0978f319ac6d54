import {getWindowedRms} from './analysis';
import {applyFilters, createHighPass, createHighShelf} from './filters';
import {applyGain, getRms, toDecibels, toGain, type Signal} from './signal';

/** Limited by the heartbeats, whose peaks must stay below -1 dBTP. */
const TARGET_LUFS = -25;
/**
 * A deep sound loses more on a phone speaker than a bright one, so no gain matches them on
 * both a phone and a full-range speaker. This is the phone's weight in the compromise.
 */
const PHONE_SPEAKER_WEIGHT = 0.75;

const PHONE_SPEAKER_FILTERS = [createHighPass(300), createHighPass(300)];
const K_WEIGHTING_FILTERS = [createHighShelf(1500, 4), createHighPass(38, 0.5)];

/** Returns the integrated loudness of ITU-R BS.1770: 400 ms blocks, gated 10 LU below their mean. */
function measureLufs(loop: Signal): number {
  const weightedLoop = applyFilters(loop, K_WEIGHTING_FILTERS);
  const levels = getWindowedRms(weightedLoop, 0.4, 0.1);
  const threshold = getRms(levels) * toGain(-10);
  return toDecibels(getRms(levels.filter(level => level > threshold))) - 0.691;
}

export function normalizeLoudness(loop: Signal): Signal {
  const phoneLufs = measureLufs(applyFilters(loop, PHONE_SPEAKER_FILTERS));
  const weightedLufs =
    PHONE_SPEAKER_WEIGHT * phoneLufs +
    (1 - PHONE_SPEAKER_WEIGHT) * measureLufs(loop);
  return applyGain(loop, toGain(TARGET_LUFS - weightedLufs));
}
