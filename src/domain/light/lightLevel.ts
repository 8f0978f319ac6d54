import {clamp} from '../../utils/clamp';

/** How long the light takes from off to full brightness. */
const FULL_TRANSITION_MS = 600;

/** Moves `level` toward `targetLevel` at a limited speed, so that no change is a flash. */
export function advanceLightLevel(
  level: number,
  targetLevel: number,
  elapsedMs: number,
): number {
  'worklet';
  const maxStep = elapsedMs / FULL_TRANSITION_MS;
  return clamp(targetLevel, level - maxStep, level + maxStep);
}
