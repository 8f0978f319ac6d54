import {screen} from '@testing-library/react-native';
import {getOpacity} from '../support/light';
import {advanceScreen, openApp, renderApp} from '../support/renderApp';
import type {AppOptions} from '../support/startApp';
import {
  doubleTapScreen,
  getButton,
  pressButtons,
  runAccessibilityAction,
  swipeScreen,
} from '../support/userActions';

const HINT = /Swipe sideways.*Swipe up or down.*Double-tap/s;

async function openFullScreen(options: AppOptions = {}) {
  const app = await renderApp(options);
  await pressButtons('Full screen');
  return app;
}

it('starts playback', async () => {
  const app = await openFullScreen();

  expect(app.audioPlayer.transport).toBe('playing');
});

it('hides the system bars', async () => {
  const app = await openFullScreen();

  expect(app.device.areSystemBarsHidden).toBe(true);
});

it('shows the system bars again on exit', async () => {
  const app = await openFullScreen();

  await doubleTapScreen();

  expect(app.device.areSystemBarsHidden).toBe(false);
});

it('names the three gestures', async () => {
  await openFullScreen();

  expect(screen.getByText(HINT)).toBeOnTheScreen();
});

it('removes the hint after a few seconds', async () => {
  const app = await openFullScreen();

  await advanceScreen(app, 4000);

  expect(screen.queryByText(HINT)).not.toBeOnTheScreen();
});

it('wraps from sound 1 back to sound 16', async () => {
  const app = await openFullScreen();

  await swipeScreen(200, 0);

  expect(app.audioPlayer.soundId).toBe('vacuum');
});

it('takes one step on one axis for a long diagonal swipe', async () => {
  const app = await openFullScreen();

  await swipeScreen(300, 700);

  expect(app.audioPlayer).toMatchObject({soundId: 'deepWomb', gain: 0.25});
});

it.each([
  ['nextSound', 'Soft, volume 30%'],
  ['volumeUp', 'Deep Womb, volume 35%'],
])('offers %s to a screen reader', async (actionName, expectedText) => {
  await openFullScreen();

  await runAccessibilityAction(getButton('Exit full screen'), actionName);

  expect(getButton('Exit full screen')).toHaveAccessibilityValue({
    text: expectedText,
  });
});

it('stays open and black when the timer ends', async () => {
  const app = await openFullScreen({
    settings: {timerMinutes: 1, fadeSeconds: 5},
  });

  await advanceScreen(app, 66_000);

  expect(getButton('Exit full screen')).toHaveStyle({
    backgroundColor: '#000000',
  });
  expect(getOpacity('light')).toBe(0);
});

it('opens again when the screens are recreated during playback', async () => {
  const app = await openFullScreen();
  screen.unmount();

  await openApp(app);

  expect(getButton('Exit full screen')).toBeOnTheScreen();
});

it('does not open in a later process', async () => {
  await renderApp({isPlaying: true, settings: {fullScreen: true}});

  expect(getButton('Turn off')).toBeOnTheScreen();
});
