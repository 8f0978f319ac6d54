import {act, screen} from '@testing-library/react-native';
import {advanceScreen, renderApp} from '../support/renderApp';
import {startApp} from '../support/startApp';

const OPTIONS = {isPlaying: true, settings: {followHeart: true, tempoBpm: 60}};

async function stopSamplesFor(durationMs: number) {
  const app = await renderApp(OPTIONS);
  await act(() => app.emitHeartSamples(72));
  await advanceScreen(app, durationMs);
  return app;
}

describe('acceptance check 10: heart signal lost', () => {
  it('follows the heart until 15 s have passed', async () => {
    const app = await stopSamplesFor(14_750);

    expect(app.audioPlayer.rate).toBe(72 / 75);
    expect(screen.queryByText('Watch not sending')).not.toBeOnTheScreen();
  });

  it('returns to the manual tempo with a notice after 15 s', async () => {
    const app = await stopSamplesFor(15_000);

    expect(app.audioPlayer.rate).toBe(60 / 75);
    expect(screen.getByText('Watch not sending')).toBeOnTheScreen();
  });

  it('returns to the manual tempo with JavaScript timers frozen', async () => {
    const app = await startApp(OPTIONS);
    await app.emitHeartSamples(72);

    await app.advanceWithFrozenTimers(15_000);

    expect(app.audioPlayer.rate).toBe(60 / 75);
  });
});
