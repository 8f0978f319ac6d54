export function toIsoString(timeMs: number): string {
  return new Date(timeMs).toISOString();
}
