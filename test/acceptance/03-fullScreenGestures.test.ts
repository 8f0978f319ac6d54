import {screen} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';
import {
  doubleTapScreen,
  getButton,
  pressButtons,
  swipeScreen,
} from '../support/userActions';

async function openFullScreenOnLastSound() {
  const app = await renderApp({settings: {soundId: 'vacuum', volume: 0.3}});
  await pressButtons('Full screen');
  return app;
}

describe('acceptance check 3: full-screen gestures', () => {
  it('wraps from sound 16 to sound 1 on a swipe to the next sound', async () => {
    const app = await openFullScreenOnLastSound();

    await swipeScreen(-200, 0);

    expect(app.audioPlayer.soundId).toBe('deepWomb');
  });

  it('raises the volume by 5% on a swipe up', async () => {
    const app = await openFullScreenOnLastSound();

    await swipeScreen(0, -200);

    expect(app.audioPlayer.gain).toBe(0.35);
    expect(screen.getByText('35%')).toBeOnTheScreen();
  });

  it('returns to Player on a double tap', async () => {
    await openFullScreenOnLastSound();

    await doubleTapScreen();

    expect(getButton('Turn off')).toBeOnTheScreen();
  });
});
