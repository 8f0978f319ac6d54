import {createRandom} from '../../scripts/sounds/dsp/random';
import {
  advanceBeatClock,
  applyAudioPosition,
  INITIAL_BEAT_CLOCK,
} from '../../src/domain/beat/beatClock';

const FRAME_MS = 1000 / 60;
const REPORT_INTERVAL_MS = 250;
const RECORDED_BEAT_SECONDS = 0.8;
/** 33 ms a minute, the worst drift of Android's time stretching. */
const DRIFT_RATIO = 1 + 33 / 60_000;

/** A player whose rate changes are heard 250 to 750 ms late, and whose reports arrive 0 to 30 ms late, or 200 ms for 2% of them. */
function createDelayedPlayer(initialBpm: number, seed: number) {
  const getRandom = createRandom(`player ${seed}`);
  const rateChanges: {dueMs: number; bpm: number}[] = [];
  const reports: {dueMs: number; positionSeconds: number}[] = [];
  let nextReportMs = getRandom(0, REPORT_INTERVAL_MS);
  let audibleBpm = initialBpm;
  let beatCount = 0;

  return {
    setTempo(bpm: number, nowMs: number) {
      rateChanges.push({bpm, dueMs: nowMs + getRandom(250, 750)});
    },
    advanceFrame(nowMs: number) {
      if (rateChanges[0] && rateChanges[0].dueMs <= nowMs) {
        audibleBpm = rateChanges.shift()!.bpm;
      }
      const beatsPerMs = (audibleBpm / 60_000) * DRIFT_RATIO;
      beatCount += beatsPerMs * FRAME_MS;
      if (nextReportMs <= nowMs) {
        const reportedBeatCount =
          beatCount - (nowMs - nextReportMs) * beatsPerMs;
        reports.push({
          dueMs:
            nextReportMs + (getRandom(0, 1) < 0.02 ? 200 : getRandom(0, 30)),
          positionSeconds: reportedBeatCount * RECORDED_BEAT_SECONDS,
        });
        nextReportMs += REPORT_INTERVAL_MS;
      }
      const report =
        reports[0] && reports[0].dueMs <= nowMs ? reports.shift() : undefined;
      return {beatCount, report};
    },
  };
}

function wrapBeats(beatCount: number): number {
  return beatCount - Math.round(beatCount);
}

/**
 * Runs the light's clock for one second per item of `tempoBpms`.
 * `errorsMs` has the distance to the audio in each frame. A phase step is one frame's advance in beats.
 */
export function simulateLight(tempoBpms: number[], seed = 1) {
  let bpm = tempoBpms[0]!;
  let clock = INITIAL_BEAT_CLOCK;
  const player = createDelayedPlayer(bpm, seed);
  const result = {
    errorsMs: new Float64Array(tempoBpms.length * 60),
    minPhaseStep: Infinity,
    maxPhaseStep: 0,
  };

  for (const frameIndex of result.errorsMs.keys()) {
    const nowMs = (frameIndex + 1) * FRAME_MS;
    const nextBpm = tempoBpms[Math.floor(frameIndex / 60)]!;
    if (nextBpm !== bpm) {
      bpm = nextBpm;
      player.setTempo(bpm, nowMs);
    }
    const {beatCount, report} = player.advanceFrame(nowMs);
    if (report) {
      clock = applyAudioPosition(clock, report.positionSeconds);
    }
    const previousPhase = clock.phase;
    clock = advanceBeatClock(clock, FRAME_MS, bpm);

    const phaseStep = wrapBeats(clock.phase - previousPhase);
    result.errorsMs[frameIndex] =
      Math.abs(wrapBeats(beatCount - clock.phase)) * (60_000 / bpm);
    result.minPhaseStep = Math.min(result.minPhaseStep, phaseStep);
    result.maxPhaseStep = Math.max(result.maxPhaseStep, phaseStep);
  }
  return result;
}

export function get95thPercentile(values: ArrayLike<number>): number {
  return Float64Array.from(values).sort()[Math.ceil(values.length * 0.95) - 1]!;
}
