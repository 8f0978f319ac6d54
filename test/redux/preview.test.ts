import {startPreview} from '../../src/redux/thunks/playback';
import {startApp, type AppOptions} from '../support/startApp';

async function previewRain(options: AppOptions = {}) {
  const app = await startApp({isForeground: true, ...options});
  await app.dispatch(startPreview('rain'));
  await app.advanceTime(1000);
  return app;
}

it('plays at the current volume', async () => {
  const app = await previewRain();

  expect(app.audioPlayer).toMatchObject({
    soundId: 'rain',
    transport: 'playing',
    gain: 0.3,
  });
});

it('changes neither the selection, the status nor the timer', async () => {
  const app = await previewRain({settings: {timerMinutes: 15}});

  expect(app.getSnapshot()).toMatchObject({
    soundName: 'Deep Womb',
    status: 'idle',
    timerEndsAtMs: null,
  });
});

it('stops after 8 s', async () => {
  const app = await previewRain();

  await app.advanceTime(7250);

  expect(app.audioPlayer.transport).toBe('stopped');
});

it('returns to the sound that was playing', async () => {
  const app = await previewRain({isPlaying: true});

  await app.advanceTime(7500);

  expect(app.audioPlayer).toMatchObject({
    soundId: 'deepWomb',
    transport: 'playing',
  });
});

it('ends when the phone locks', async () => {
  const app = await previewRain();

  await app.setForeground(false);

  expect(app.audioPlayer.transport).toBe('stopped');
});

it('ends on a command', async () => {
  const app = await previewRain();

  await app.sendCommand({type: 'logAsleep'});
  await app.advanceTime(250);

  expect(app.audioPlayer.transport).toBe('stopped');
});

it('ends when the fade starts', async () => {
  const app = await startApp({
    isForeground: true,
    isPlaying: true,
    settings: {timerMinutes: 1},
  });
  await app.advanceTime(58_000);
  await app.dispatch(startPreview('rain'));

  await app.advanceTime(2000);

  expect(app.audioPlayer.soundId).toBe('deepWomb');
});

it('ignores a cry', async () => {
  const app = await previewRain({
    isPlaying: true,
    settings: {cryDetection: true},
  });

  await app.emitCry();

  expect(app.getStatus()).toBe('playing');
});
