export function toPercent(ratio: number): number {
  return Math.round(ratio * 100);
}
