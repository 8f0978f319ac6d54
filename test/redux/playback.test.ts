import {MINUTE_MS} from '../../src/constants/time';
import {stopPlayback} from '../../src/redux/slices/playbackSlice';
import {setSound, setTempo} from '../../src/redux/slices/settingsSlice';
import {skipTime} from '../support/clock';
import {restartApp, startApp} from '../support/startApp';

const RAMP_UP = [0, 0.125, 0.25, 0.375, 0.5, 0.625, 0.75, 0.875, 1];
const RAMP_DOWN = [0.875, 0.75, 0.625, 0.5, 0.375, 0.25, 0.125, 0];

it('plays nothing until asked', async () => {
  const app = await startApp();

  expect(app.audioPlayer.transport).toBe('stopped');
});

it('plays a noise at its own speed at any tempo', async () => {
  const app = await startApp({
    isPlaying: true,
    settings: {soundId: 'rain', tempoBpm: 90},
  });

  expect(app.audioPlayer.rate).toBe(1);
});

it('changes the tempo without reloading the sound', async () => {
  const app = await startApp({isPlaying: true});

  await app.dispatch(setTempo(90));

  expect(app.audioPlayer).toMatchObject({rate: 1.2, loadCount: 1});
});

it('starts at the set volume in the background, where no timer can ramp it', async () => {
  const app = await startApp({isPlaying: true});

  expect(app.audioPlayer.audibleGains).toEqual([0.3]);
});

it('comes back idle after the process ends', async () => {
  const app = await restartApp(await startApp({isPlaying: true}));

  expect(app.getStatus()).toBe('idle');
  expect(app.getSnapshot()?.status).toBe('idle');
});

describe('in the foreground', () => {
  const OPTIONS = {isForeground: true, isPlaying: true, settings: {volume: 1}};

  it('ramps up on a start', async () => {
    const app = await startApp(OPTIONS);

    await app.advanceTime(500);

    expect(app.audioPlayer.audibleGains).toEqual(RAMP_UP);
  });

  it.each([
    ['down on a stop', stopPlayback(), RAMP_DOWN],
    [
      'down and up on a change of sound',
      setSound('rain'),
      [...RAMP_DOWN, ...RAMP_UP],
    ],
  ])('ramps %s', async (_description, action, expectedGains) => {
    const app = await startApp(OPTIONS);
    await app.advanceTime(500);
    app.audioPlayer.audibleGains = [];

    await app.dispatch(action);
    await app.advanceTime(500);

    expect(app.audioPlayer.audibleGains).toEqual(expectedGains);
  });

  it('completes a ramp when the phone locks during it', async () => {
    const app = await startApp(OPTIONS);

    await app.setForeground(false);

    expect(app.audioPlayer.gain).toBe(1);
  });
});

describe('events from the player', () => {
  it.each([
    ['paused', ['remotePause']],
    ['playing', ['remotePause', 'remotePlay']],
    ['paused', ['interruptionStart']],
    ['playing', ['interruptionStart', 'interruptionEnd']],
    ['paused', ['remotePause', 'interruptionStart', 'interruptionEnd']],
    ['paused', ['interruptionStart', 'remotePause', 'interruptionEnd']],
    ['paused', ['outputLoss']],
    ['paused', ['interruptionStart', 'outputLoss', 'interruptionEnd']],
  ] as const)(
    'leave the status and the player %s after %j',
    async (expectedStatus, eventTypes) => {
      const app = await startApp({isPlaying: true});

      await app.emitAudioEvents(...eventTypes);

      expect(app.getStatus()).toBe(expectedStatus);
      expect(app.audioPlayer.transport).toBe(expectedStatus);
    },
  );

  it('stay paused through a call that comes after the headphones were disconnected', async () => {
    const app = await startApp({isPlaying: true});
    await app.emitAudioEvents('outputLoss');
    skipTime(MINUTE_MS);

    await app.emitAudioEvents('interruptionStart', 'interruptionEnd');

    expect(app.audioPlayer.transport).toBe('paused');
  });

  it('start nothing when a call ends while idle', async () => {
    const app = await startApp();

    await app.emitAudioEvents('interruptionStart', 'interruptionEnd');

    expect(app.audioPlayer.transport).toBe('stopped');
  });

  it('select the next sound on the card’s Next', async () => {
    const app = await startApp({isPlaying: true});

    await app.emitAudioEvents('remoteNext');

    expect(app.audioPlayer).toMatchObject({
      soundId: 'soft',
      transport: 'playing',
    });
  });
});

describe('a player error', () => {
  it('reloads the sound', async () => {
    const app = await startApp({isPlaying: true});

    await app.emitAudioEvents('error');

    expect(app.audioPlayer).toMatchObject({transport: 'playing', loadCount: 2});
  });

  it.each([
    [59_000, 'idle'],
    [60_000, 'playing'],
  ])(
    'that comes %d ms after another leaves the status %s',
    async (delayMs, expectedStatus) => {
      const app = await startApp({isPlaying: true});
      await app.emitAudioEvents('error');
      skipTime(delayMs);

      await app.emitAudioEvents('error');

      expect(app.getStatus()).toBe(expectedStatus);
    },
  );

  it('starts no sound during a pause', async () => {
    const app = await startApp({isPlaying: true});

    await app.emitAudioEvents('remotePause', 'error');

    expect(app.audioPlayer.transport).toBe('paused');
  });
});
