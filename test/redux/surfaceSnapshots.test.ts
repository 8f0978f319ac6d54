import {MINUTE_MS} from '../../src/constants/time';
import {setSizeRatio, setVolume} from '../../src/redux/slices/settingsSlice';
import {startPlayback} from '../../src/redux/thunks/playback';
import {eraseAllEntries} from '../../src/redux/thunks/sleepLog';
import {createEntry} from '../support/entries';
import {
  restartApp,
  startApp,
  type AppOptions,
  type TestApp,
} from '../support/startApp';
import {delayReadOf, failReadOf} from '../support/storedValues';

async function startWithoutSnapshots(options: AppOptions = {}) {
  const app = await startApp({isForeground: true, isPlaying: true, ...options});
  await app.advanceTime(1000);
  app.surfaceBridge.snapshots = [];
  return app;
}

/** Drags from 1% to 100% in 5 s. */
async function dragVolume(app: TestApp) {
  for (let percent = 1; percent <= 100; percent++) {
    await app.dispatch(setVolume(percent / 100));
    await app.advanceTime(50);
  }
}

it('describes a bedtime with a timer and an open entry', async () => {
  const app = await startApp({
    isPlaying: true,
    settings: {timerMinutes: 30},
    entries: [createEntry('2027-01-08T20:00', null)],
  });

  expect(app.getSnapshot()).toEqual({
    status: 'playing',
    hasEntitlement: true,
    soundName: 'Deep Womb',
    nextSoundId: 'soft',
    nextSoundName: 'Soft',
    colorHex: '#FF9F43',
    nextColorHex: '#FF5A3C',
    brightness: 0.6,
    tempoBpm: 60,
    volume: 0.3,
    timerEndsAtMs: Date.parse('2027-01-09T00:00:00.000Z'),
    idleAtMs: Date.parse('2027-01-09T00:00:19.625Z'),
    asleepSinceMs: Date.parse('2027-01-08T20:00:00.000Z'),
    cryDetection: false,
    followHeart: false,
  });
});

it('never shows a sleeping baby as awake during a launch', async () => {
  const app = await startApp({
    entries: [createEntry('2027-01-08T20:00', null)],
  });

  expect(
    app.surfaceBridge.snapshots.map(({asleepSinceMs}) => asleepSinceMs),
  ).toEqual([Date.parse('2027-01-08T20:00:00.000Z')]);
});

describe('after a restart with an open entry', () => {
  const entries = [createEntry('2027-01-08T20:00', null)];

  it.each([
    ['slow', delayReadOf('sleepLog')],
    ['unreadable', failReadOf('sleepLog')],
  ])(
    'a start from a widget still shows the baby asleep while the log is %s',
    async (_description, options) => {
      const app = await restartApp(await startApp({entries}), options);

      await app.sendCommand({type: 'startPlayback'});

      expect(app.getSnapshot()).toMatchObject({
        status: 'playing',
        asleepSinceMs: Date.parse('2027-01-08T20:00:00.000Z'),
      });
    },
  );

  it('erasing an unreadable log resets the surfaces', async () => {
    const app = await restartApp(
      await startApp({entries}),
      failReadOf('sleepLog'),
    );

    await app.dispatch(eraseAllEntries());

    expect(app.getSnapshot()?.asleepSinceMs).toBeNull();
  });
});

it('tells the surfaces that access was lost', async () => {
  const app = await startApp();

  await app.setOwnedProduct(null);

  expect(app.getSnapshot()?.hasEntitlement).toBe(false);
});

it('publishes nothing while a timer counts down', async () => {
  const app = await startWithoutSnapshots({settings: {timerMinutes: 30}});

  await app.advanceTime(5 * MINUTE_MS);

  expect(app.surfaceBridge.snapshots).toEqual([]);
});

it('publishes nothing for a setting that no surface shows', async () => {
  const app = await startWithoutSnapshots();

  await app.dispatch(setSizeRatio(0.9));
  await app.advanceTime(1000);

  expect(app.surfaceBridge.snapshots).toEqual([]);
});

it('publishes at most twice a second during a slider drag', async () => {
  const app = await startWithoutSnapshots();

  await dragVolume(app);

  expect(app.surfaceBridge.snapshots).toHaveLength(9);
});

it('publishes the last value of a drag when the phone locks at once', async () => {
  const app = await startWithoutSnapshots();
  await dragVolume(app);

  await app.setForeground(false);

  expect(app.getSnapshot()?.volume).toBe(1);
});

describe('the notification permission', () => {
  it.each([
    ['not at launch', {isForeground: true}, 0],
    ['not for a start in the background', {isPlaying: true}, 0],
    ['at the first playback', {isForeground: true, isPlaying: true}, 1],
  ])('is requested %s', async (_description, options, expectedCount) => {
    const app = await startApp(options);

    expect(app.surfaceBridge.permissionRequestCount).toBe(expectedCount);
  });

  it('is not requested again in a later launch', async () => {
    const options = {isForeground: true, isPlaying: true};

    const app = await restartApp(await startApp(options), options);

    expect(app.surfaceBridge.permissionRequestCount).toBe(0);
  });

  it('does not hold up the sound', async () => {
    const app = await startApp({isForeground: true});
    app.surfaceBridge.requestNotificationPermission = () =>
      new Promise(() => {});

    await app.dispatch(startPlayback());

    expect(app.audioPlayer.transport).toBe('playing');
  });
});
