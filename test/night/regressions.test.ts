/** Each test is a night that broke an invariant, reduced to its cause. */
import {HOUR_MS} from '../../src/constants/time';
import {selectFade} from '../../src/redux/selectors/playback';
import {logSleepTap} from '../../src/redux/thunks/sleepLog';
import {flushPromises, moveClock, skipTime} from '../support/clock';
import {restartApp, startApp} from '../support/startApp';

it('counts the time of a call during which the clock moved back', async () => {
  const app = await startApp({isPlaying: true, settings: {timerMinutes: 15}});
  await app.emitAudioEvents('interruptionStart');
  moveClock(-HOUR_MS);
  skipTime(HOUR_MS);

  await app.emitAudioEvents('interruptionEnd');

  expect(app.audioPlayer.transport).toBe('stopped');
});

it('does not repeat a start from the watch when the process ends during its ramp', async () => {
  const app = await startApp({isForeground: true});
  await app.sendCommand({type: 'startPlayback', origin: 'watch'});

  const restartedApp = await restartApp(app);

  expect(restartedApp.audioPlayer.transport).toBe('stopped');
});

describe('a start from the watch, just after a call interrupted a ramp', () => {
  async function startAfterInterruptedRamp() {
    const app = await startApp({isForeground: true, isPlaying: true});
    await app.emitAudioEvents('interruptionStart');
    await app.sendCommand({type: 'startPlayback', origin: 'watch'});
    return app;
  }

  it('is not repeated when the process ends', async () => {
    const restartedApp = await restartApp(await startAfterInterruptedRamp());

    expect(restartedApp.audioPlayer.transport).toBe('stopped');
  });

  it('does not delay a tap on Asleep', async () => {
    const app = await startAfterInterruptedRamp();

    void app.dispatch(logSleepTap('logAsleep'));
    await flushPromises();

    expect(app.getEntries()).toHaveLength(1);
  });
});

it('does not retain the fade of an earlier night in the selector cache', async () => {
  const state = (await startApp()).store.getState();
  const selectFadeEndingAt = (fade: number) =>
    selectFade({...state, playback: {...state.playback, deadlines: {fade}}});
  const firstFade = selectFadeEndingAt(HOUR_MS);

  selectFadeEndingAt(25 * HOUR_MS);

  expect(selectFadeEndingAt(HOUR_MS)).not.toBe(firstFade);
});
