import {getSwipeAction} from '../../../src/domain/light/swipe';

it.each([
  [-200, 0, 'nextSound'],
  [200, 0, 'previousSound'],
  [0, -200, 'volumeUp'],
  [0, 200, 'volumeDown'],
  [-200, -150, 'nextSound'],
  [-150, -200, 'volumeUp'],
  [20, 20, null],
])(
  'maps a swipe of (%d, %d) to %s',
  (translationX, translationY, expectedAction) => {
    expect(getSwipeAction(translationX, translationY)).toBe(expectedAction);
  },
);
