/** The two clocks are read one after the other and run at slightly different speeds. */
const TOLERANCE_MS = 250;

export type ClockMonitor = {
  /** Returns how far the wall clock was set back since the previous call, or 0. */
  measureRollbackMs: (nowMs: number) => number;
};

/** The monotonic clock can stop while the phone is suspended, so it reveals only a change backward. */
export function createClockMonitor(): ClockMonitor {
  let previousOffsetMs = -Infinity;
  return {
    measureRollbackMs(nowMs) {
      const offsetMs = nowMs - performance.now();
      const rollbackMs = Math.round(previousOffsetMs - offsetMs);
      previousOffsetMs = offsetMs;
      return rollbackMs > TOLERANCE_MS ? rollbackMs : 0;
    },
  };
}
