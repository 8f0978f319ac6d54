import {HOUR_MS, MINUTE_MS} from '../../src/constants/time';
import {selectTimerEndsAtMs} from '../../src/redux/selectors/playback';
import {stopPlayback} from '../../src/redux/slices/playbackSlice';
import {
  setFadeSeconds,
  setSound,
  setVolume,
} from '../../src/redux/slices/settingsSlice';
import {changeTimer, startPlayback} from '../../src/redux/thunks/playback';
import {moveClock, skipTime} from '../support/clock';
import {startApp, type TestApp} from '../support/startApp';

const OPTIONS = {
  isPlaying: true,
  settings: {timerMinutes: 1, fadeSeconds: 20, volume: 0.5},
};

function getRemainingMs(app: TestApp) {
  const timerEndsAtMs = selectTimerEndsAtMs(app.store.getState());
  return timerEndsAtMs && timerEndsAtMs - Date.now();
}

async function playWithFrozenTimersFor(durationMs: number) {
  const app = await startApp(OPTIONS);
  await app.advanceWithFrozenTimers(durationMs);
  return app;
}

describe('with no screen and JavaScript timers frozen', () => {
  it.each([
    [60_000, 0.5],
    [65_000, 0.37],
    [70_000, 0.245],
    [75_000, 0.12],
  ])('has faded linearly at %d ms', async (durationMs, expectedGain) => {
    const app = await playWithFrozenTimersFor(durationMs);

    expect(app.audioPlayer.gain).toBeCloseTo(expectedGain);
  });

  it('has stopped at the end of the fade', async () => {
    const app = await playWithFrozenTimersFor(80_000);

    expect(app.audioPlayer.transport).toBe('stopped');
  });

  it('leaves no “Fading out” on the card that iOS keeps', async () => {
    const app = await playWithFrozenTimersFor(80_000);

    expect(app.audioPlayer.card?.subtitle).toBe('Lullbeat');
  });

  it('counts down on the lock-screen card', async () => {
    const app = await startApp({isPlaying: true, settings: {timerMinutes: 30}});

    await app.advanceWithFrozenTimers(MINUTE_MS);

    expect(app.audioPlayer.card?.subtitle).toBe('29 min left');
  });
});

describe('the countdown', () => {
  it('counts from the start of playback', async () => {
    const app = await startApp();
    await app.dispatch(changeTimer(15));
    skipTime(HOUR_MS);

    await app.dispatch(startPlayback());

    expect(getRemainingMs(app)).toBe(15 * MINUTE_MS);
  });

  it.each([
    ['restarts when the timer is set again', changeTimer(1), 60_000],
    ['continues through a change of sound', setSound('rain'), 50_000],
    ['ends on Off', changeTimer(null), null],
    ['ends on a stop', stopPlayback(), null],
  ])('%s', async (_description, action, expectedMs) => {
    const app = await playWithFrozenTimersFor(10_000);

    await app.dispatch(action);

    expect(getRemainingMs(app)).toBe(expectedMs);
  });

  it('starts afresh with the same length after a stop', async () => {
    const app = await playWithFrozenTimersFor(10_000);
    await app.dispatch(stopPlayback());

    await app.dispatch(startPlayback());

    expect(getRemainingMs(app)).toBe(60_000);
  });

  it('is not extended by a clock that moves back', async () => {
    const app = await playWithFrozenTimersFor(10_000);
    moveClock(-HOUR_MS);

    await app.advanceWithFrozenTimers(70_000);

    expect(app.audioPlayer.transport).toBe('stopped');
  });
});

describe('during the fade', () => {
  it.each([setVolume(1), setSound('rain'), setFadeSeconds(60)])(
    'the gain never rises after $type',
    async action => {
      const app = await playWithFrozenTimersFor(70_000);

      await app.dispatch(action);
      await app.advanceWithFrozenTimers(10_000);

      const gains = app.audioPlayer.audibleGains;
      expect(gains).toEqual(gains.toSorted((first, second) => second - first));
    },
  );

  it.each([15, null])(
    'a timer of %s returns to the set volume',
    async timerMinutes => {
      const app = await playWithFrozenTimersFor(70_000);

      await app.dispatch(changeTimer(timerMinutes));

      expect(app.getStatus()).toBe('playing');
      expect(app.audioPlayer.gain).toBe(0.5);
    },
  );

  it('Pause goes idle', async () => {
    const app = await playWithFrozenTimersFor(70_000);

    await app.emitAudioEvents('remotePause');

    expect(app.getStatus()).toBe('idle');
  });
});

describe('a pause', () => {
  it('keeps the timer counting', async () => {
    const app = await startApp(OPTIONS);
    await app.emitAudioEvents('remotePause');
    skipTime(40_000);

    await app.emitAudioEvents('remotePlay');

    expect(getRemainingMs(app)).toBe(20_000);
  });

  it.each([
    ['at the deadline', 1, MINUTE_MS],
    ['after 30 min', null, 30 * MINUTE_MS],
  ])('becomes idle %s', async (_description, timerMinutes, pauseMs) => {
    const app = await startApp({
      isForeground: true,
      isPlaying: true,
      settings: {timerMinutes},
    });
    await app.emitAudioEvents('remotePause');

    await jest.advanceTimersByTimeAsync(pauseMs);

    expect(app.getStatus()).toBe('idle');
  });

  it('that passed the deadline makes Play start afresh', async () => {
    const app = await startApp(OPTIONS);
    await app.emitAudioEvents('remotePause');
    skipTime(5 * MINUTE_MS);

    await app.emitAudioEvents('remotePlay');

    expect(getRemainingMs(app)).toBe(60_000);
  });

  it('for a call does not resume after the deadline', async () => {
    const app = await startApp(OPTIONS);
    await app.emitAudioEvents('interruptionStart');
    skipTime(5 * MINUTE_MS);

    await app.emitAudioEvents('interruptionEnd');

    expect(app.audioPlayer.transport).toBe('stopped');
  });
});
