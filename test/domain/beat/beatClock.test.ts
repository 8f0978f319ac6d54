import {createRandom} from '../../../scripts/sounds/dsp/random';
import {
  appendBpm,
  getHeartTempoBpm,
} from '../../../src/domain/heart/heartTempo';
import {clamp} from '../../../src/utils/clamp';
import {get95thPercentile, simulateLight} from '../../support/simulateLight';

function repeatTempo(bpm: number, seconds: number) {
  return Array<number>(seconds).fill(bpm);
}

/** One sample a second, each within 5 BPM of the last. */
function createHeartTempos(seconds: number) {
  const getRandom = createRandom('heart');
  let recentBpms = [70];
  return Array.from({length: seconds}, () => {
    const bpm = clamp(
      recentBpms.at(-1)! + Math.round(getRandom(-5, 5)),
      45,
      95,
    );
    recentBpms = appendBpm(recentBpms, bpm);
    return getHeartTempoBpm(recentBpms)!;
  });
}

const NIGHT_TEMPOS = [60, 90, 50, 52, 75, 60].flatMap(bpm =>
  repeatTempo(bpm, 2 * 3600),
);

describe.each([
  ['12 h at manual tempos', NIGHT_TEMPOS],
  ['an hour of following a heart', createHeartTempos(3600)],
])('the light over %s', (_description, tempoBpms) => {
  const light = simulateLight(tempoBpms);

  it('is within 20 ms of the audio at the 95th percentile', () => {
    expect(get95thPercentile(light.errorsMs)).toBeLessThanOrEqual(20);
  });

  it('never stops or runs backwards', () => {
    expect(light.minPhaseStep).toBeGreaterThan(0);
  });

  it('never advances more than 4% of a beat in a frame', () => {
    expect(light.maxPhaseStep).toBeLessThan(0.04);
  });
});

it('is within 20 ms again 2 s after a change from 60 to 90 BPM, in 95% of runs', () => {
  const tempoBpms = [...repeatTempo(60, 10), ...repeatTempo(90, 2)];

  const errorsMs = Array.from({length: 200}, (_, seed) =>
    simulateLight(tempoBpms, seed).errorsMs.at(-1)!,
  );

  expect(get95thPercentile(errorsMs)).toBeLessThanOrEqual(20);
});
