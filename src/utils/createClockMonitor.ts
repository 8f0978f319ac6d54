export type ClockMonitor = {
  /** Returns how far the wall clock has moved back since the previous call, or 0. */
  measureRollbackMs: (nowMs: number) => number;
};

export function createClockMonitor(): ClockMonitor {
  let previousMs = -Infinity;
  return {
    measureRollbackMs(nowMs) {
      const rollbackMs = Math.max(0, previousMs - nowMs);
      previousMs = nowMs;
      return rollbackMs;
    },
  };
}
