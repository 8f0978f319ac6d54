import {selectListeningStatus} from '../../src/redux/selectors/cry';
import {stopPlayback} from '../../src/redux/slices/playbackSlice';
import {
  setBrightness,
  setColor,
  setSound,
  setVolume,
} from '../../src/redux/slices/settingsSlice';
import {startPlayback} from '../../src/redux/thunks/playback';
import type {Settings} from '../../src/domain/settings/settings';
import {MINUTE_MS} from '../../src/constants/time';
import {flushPromises, skipTime} from '../support/clock';
import {startApp} from '../support/startApp';

function startListening(settings: Partial<Settings> = {}) {
  return startApp({
    isPlaying: true,
    settings: {cryDetection: true, ...settings},
  });
}

async function startSoothing(settings: Partial<Settings> = {}) {
  const app = await startListening(settings);
  await app.emitCry();
  return app;
}

describe('soothing', () => {
  it.each([
    [119_750, 'shush'],
    [120_000, 'deepWomb'],
  ])('after %d ms plays %s', async (durationMs, expectedSoundId) => {
    const app = await startSoothing();

    await app.advanceWithFrozenTimers(durationMs);

    expect(app.audioPlayer.soundId).toBe(expectedSoundId);
  });

  it('never changes the volume', async () => {
    const app = await startSoothing();

    expect(new Set(app.audioPlayer.audibleGains)).toEqual(new Set([0.3]));
  });

  it('uses the next noise when the preset’s sound is already playing', async () => {
    const app = await startSoothing({soundId: 'shush'});

    expect(app.audioPlayer.soundId).toBe('rain');
  });

  it('fades from the preset’s output at the timer’s deadline', async () => {
    const app = await startSoothing({timerMinutes: 1});

    await app.advanceWithFrozenTimers(70_000);

    expect(app.getSnapshot()).toMatchObject({
      status: 'fading',
      soundName: 'Shush',
      colorHex: '#FF5A3C',
      brightness: 0.3,
    });
  });

  it.each([
    [setSound('fan'), {soundName: 'Fan', colorHex: '#FF9F43'}],
    [setColor('#8FD6A8'), {soundName: 'Deep Womb', colorHex: '#8FD6A8'}],
    [setBrightness(0.2), {soundName: 'Deep Womb', brightness: 0.2}],
  ])('ends on %j and keeps that change', async (action, expectedOutput) => {
    const app = await startSoothing();

    await app.dispatch(action);

    expect(app.getSnapshot()).toMatchObject({
      status: 'playing',
      ...expectedOutput,
    });
  });

  it('continues through a change of volume', async () => {
    const app = await startSoothing();

    await app.dispatch(setVolume(0.2));

    expect(app.getStatus()).toBe('soothing');
  });

  it('is dropped by a pause', async () => {
    const app = await startSoothing();

    await app.emitAudioEvents('remotePause', 'remotePlay');

    expect(app.audioPlayer.soundId).toBe('deepWomb');
  });
});

describe('a cry', () => {
  it.each([
    [29_999, 'playing'],
    [30_000, 'soothing'],
  ])(
    '%d ms after the last one leaves the status %s',
    async (delayMs, expectedStatus) => {
      const app = await startSoothing();
      await app.dispatch(setSound('fan'));
      skipTime(delayMs);

      await app.emitCry();

      expect(app.getStatus()).toBe(expectedStatus);
    },
  );

  it('is ignored while cry detection is off', async () => {
    const app = await startSoothing({cryDetection: false});

    expect(app.getStatus()).toBe('playing');
  });

  it.each([
    ['remotePause', 'paused'],
    ['remoteStop', 'idle'],
  ] as const)('is ignored after %s', async (eventType, expectedStatus) => {
    const app = await startListening();
    await app.emitAudioEvents(eventType);

    await app.emitCry();

    expect(app.getStatus()).toBe(expectedStatus);
  });

  it('is ignored during the fade', async () => {
    const app = await startListening({timerMinutes: 1});
    skipTime(65_000);

    await app.emitCry();

    expect(app.getSnapshot()).toMatchObject({
      status: 'fading',
      soundName: 'Deep Womb',
    });
  });
});

describe('the microphone', () => {
  it('stays closed until playback starts', async () => {
    const app = await startApp({settings: {cryDetection: true}});

    expect(app.cryDetector.microphone.isCapturing).toBe(false);
  });

  it('stays open through soothing', async () => {
    const app = await startSoothing();

    expect(app.cryDetector.microphone.isCapturing).toBe(true);
  });

  it('closes on a stop', async () => {
    const app = await startListening();

    await app.dispatch(stopPlayback());

    expect(app.cryDetector.microphone.isCapturing).toBe(false);
  });

  it('closes on its first frame after a pause of 30 min', async () => {
    const app = await startListening();
    await app.emitAudioEvents('remotePause');
    skipTime(30 * MINUTE_MS);

    app.cryDetector.microphone.emitFrame(new Float32Array(16_000));
    await flushPromises();

    expect(app.cryDetector.microphone.isCapturing).toBe(false);
  });

  it('shows Not listening while the system has taken it', async () => {
    const app = await startListening();

    app.cryDetector.microphone.emitCaptureState(false);

    expect(selectListeningStatus(app.store.getState())).toBe('notListening');
  });

  it('reopens on a return to the foreground', async () => {
    const app = await startListening();
    app.cryDetector.microphone.emitCaptureState(false);

    await app.setForeground(true);

    expect(selectListeningStatus(app.store.getState())).toBe('listening');
  });

  it.each([{isPermissionGranted: false}, {isAvailable: false}])(
    'with %j lets the sound play without listening',
    async microphoneState => {
      const app = await startApp({settings: {cryDetection: true}});
      Object.assign(app.cryDetector.microphone, microphoneState);

      await app.dispatch(startPlayback());

      expect(app.audioPlayer.transport).toBe('playing');
      expect(selectListeningStatus(app.store.getState())).toBe('notListening');
    },
  );
});
