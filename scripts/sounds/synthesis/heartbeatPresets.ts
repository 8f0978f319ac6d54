import type {HeartbeatId} from '../../../src/domain/sound/sounds';

/** A band of noise. `levelDb` is relative to the body of the first heart sound. */
export type NoiseBand = {lowHz: number; highHz: number; levelDb: number};

export type HeartbeatPreset = {
  /** The chest's low vibration, which only a full-range speaker reproduces. */
  bodyHz: number;
  attackSeconds: number;
  decaySeconds: number;
  /** The unpitched impact, which is what a phone speaker reproduces. */
  thud: NoiseBand;
  /** The second heart sound, relative to the first. */
  second: {delaySeconds: number; levelDb: number; pitchRatio: number};
  /** How much the tissue or wall in between muffles the whole sound. */
  cutoffHz: number;
  /** The brief, higher sound of the valves closing. */
  valve?: NoiseBand;
  /** The diffuse tail of each heart sound. */
  reverb?: NoiseBand;
  /** The blood flow that follows the first heart sound. */
  flow?: NoiseBand;
};

export const HEARTBEAT_PRESETS: Record<HeartbeatId, HeartbeatPreset> = {
  deepWomb: {
    bodyHz: 52,
    attackSeconds: 0.035,
    decaySeconds: 0.042,
    thud: {lowHz: 170, highHz: 400, levelDb: 2.5},
    second: {delaySeconds: 0.29, levelDb: -5, pitchRatio: 1.12},
    cutoffHz: 520,
    flow: {lowHz: 120, highHz: 340, levelDb: -15},
  },
  soft: {
    bodyHz: 72,
    attackSeconds: 0.03,
    decaySeconds: 0.032,
    thud: {lowHz: 200, highHz: 420, levelDb: 1.5},
    second: {delaySeconds: 0.28, levelDb: -10, pitchRatio: 1.15},
    cutoffHz: 650,
  },
  distant: {
    bodyHz: 88,
    attackSeconds: 0.026,
    decaySeconds: 0.03,
    thud: {lowHz: 200, highHz: 400, levelDb: 2.5},
    second: {delaySeconds: 0.27, levelDb: -6, pitchRatio: 1.12},
    cutoffHz: 600,
    reverb: {lowHz: 150, highHz: 480, levelDb: -7},
  },
  warmFlow: {
    bodyHz: 66,
    attackSeconds: 0.022,
    decaySeconds: 0.032,
    thud: {lowHz: 200, highHz: 440, levelDb: 0},
    second: {delaySeconds: 0.3, levelDb: -4, pitchRatio: 1.2},
    cutoffHz: 1100,
    flow: {lowHz: 300, highHz: 950, levelDb: -16},
  },
  resting: {
    bodyHz: 70,
    attackSeconds: 0.018,
    decaySeconds: 0.028,
    thud: {lowHz: 190, highHz: 480, levelDb: 1.5},
    second: {delaySeconds: 0.31, levelDb: -3.5, pitchRatio: 1.25},
    cutoffHz: 800,
  },
  full: {
    bodyHz: 58,
    attackSeconds: 0.016,
    decaySeconds: 0.046,
    thud: {lowHz: 130, highHz: 620, levelDb: 0},
    second: {delaySeconds: 0.3, levelDb: -3, pitchRatio: 1.25},
    cutoffHz: 1100,
    valve: {lowHz: 450, highHz: 900, levelDb: -12},
  },
  clear: {
    bodyHz: 86,
    attackSeconds: 0.012,
    decaySeconds: 0.02,
    thud: {lowHz: 240, highHz: 580, levelDb: 2},
    second: {delaySeconds: 0.33, levelDb: -2, pitchRatio: 1.35},
    cutoffHz: 1400,
    valve: {lowHz: 550, highHz: 900, levelDb: -10},
  },
  close: {
    bodyHz: 62,
    attackSeconds: 0.01,
    decaySeconds: 0.034,
    thud: {lowHz: 180, highHz: 560, levelDb: -1},
    second: {delaySeconds: 0.29, levelDb: -2.5, pitchRatio: 1.3},
    cutoffHz: 2000,
    valve: {lowHz: 500, highHz: 1200, levelDb: -6},
    flow: {lowHz: 50, highHz: 220, levelDb: -24},
  },
};
