const MIN_SWIPE_DISTANCE = 40;

export type SwipeAction =
  'nextSound' | 'previousSound' | 'volumeUp' | 'volumeDown';

/** One swipe is one step, on the axis along which it moved further. */
export function getSwipeAction(
  translationX: number,
  translationY: number,
): SwipeAction | null {
  const distanceX = Math.abs(translationX);
  const distanceY = Math.abs(translationY);
  if (Math.max(distanceX, distanceY) < MIN_SWIPE_DISTANCE) {
    return null;
  }
  if (distanceX > distanceY) {
    return translationX < 0 ? 'nextSound' : 'previousSound';
  }
  return translationY < 0 ? 'volumeUp' : 'volumeDown';
}
