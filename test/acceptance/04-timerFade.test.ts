import {getOpacity, sampleLight} from '../support/light';
import {advanceScreen, renderApp} from '../support/renderApp';
import {getButton} from '../support/userActions';

async function playWithTimerFor(durationMs: number) {
  const app = await renderApp({
    isPlaying: true,
    settings: {timerMinutes: 1, fadeSeconds: 20, volume: 1, brightness: 1},
  });
  await advanceScreen(app, durationMs);
  return app;
}

describe('acceptance check 4: timer fade', () => {
  it('keeps the sound and the light at full level until 60 s', async () => {
    const app = await playWithTimerFor(58_900);

    expect((await sampleLight(app, 1000)).maxOpacity).toBeCloseTo(1);
    expect(app.audioPlayer.gain).toBe(1);
  });

  it('has faded the sound and the light to half at 70 s', async () => {
    const app = await playWithTimerFor(69_500);

    expect((await sampleLight(app, 1000)).maxOpacity).toBeCloseTo(0.5, 1);
    expect(app.audioPlayer.gain).toBeCloseTo(0.5, 1);
  });

  it('has turned both off by 80 s', async () => {
    const app = await playWithTimerFor(80_000);

    expect(app.audioPlayer.transport).toBe('stopped');
    expect(getOpacity('light')).toBeCloseTo(0);
    expect(getButton('Turn on')).toBeOnTheScreen();
  });
});
