import {act, fireEvent, screen, within} from '@testing-library/react-native';
import Slider from '@react-native-community/slider';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

type Name = string | RegExp;

/** Long enough for a screen transition, a toast and a volume ramp. */
const TRANSITION_MS = 600;

export async function waitForTransition() {
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(TRANSITION_MS));
}

export function getButton(name: Name) {
  return screen.getByRole('button', {name});
}

export function queryButton(name: Name) {
  return screen.queryByRole('button', {name});
}

export async function pressControl(
  role: 'button' | 'radio' | 'switch' | 'tab',
  name: Name,
) {
  fireEvent.press(screen.getByRole(role, {name}));
  await waitForTransition();
}

export async function pressButtons(...names: Name[]) {
  for (const name of names) {
    await pressControl('button', name);
  }
}

export async function doublePressButton(name: Name) {
  const button = getButton(name);
  fireEvent.press(button);
  fireEvent.press(button);
  await waitForTransition();
}

export function getSlider(name: string) {
  return screen.getByRole('adjustable', {name});
}

export async function dragSlider(name: string, value: number) {
  fireEvent(
    within(getSlider(name)).UNSAFE_getByType(Slider),
    'valueChange',
    value,
  );
  await waitForTransition();
}

export async function runAccessibilityAction(
  element: ReturnType<typeof getButton>,
  actionName: string,
) {
  fireEvent(element, 'accessibilityAction', {nativeEvent: {actionName}});
  await waitForTransition();
}

export async function swipeScreen(translationX: number, translationY: number) {
  act(() =>
    fireGestureHandler(getByGestureTestId('swipe'), [
      {state: State.BEGAN},
      {state: State.ACTIVE},
      {state: State.END, translationX, translationY},
    ]),
  );
  await waitForTransition();
}

export async function doubleTapScreen() {
  act(() => fireGestureHandler(getByGestureTestId('doubleTap')));
  await waitForTransition();
}

/** Opens the picker behind the button `name` and confirms `localTime` in it. */
export async function pickDateTime(name: Name, localTime: string) {
  await pressButtons(name);
  fireEvent(screen.getByTestId('dateTimePicker'), 'change', {
    nativeEvent: {timestamp: Date.parse(localTime)},
  });
  await pressButtons('Done');
}
