import {
  selectEffectiveBpm,
  selectIsHeartTimedOut,
} from '../../src/redux/selectors/heart';
import {setFollowHeart, setSound} from '../../src/redux/slices/settingsSlice';
import {startApp, type TestApp} from '../support/startApp';

const OPTIONS = {isPlaying: true, settings: {followHeart: true, tempoBpm: 55}};

function getTempoBpm(app: TestApp) {
  return selectEffectiveBpm(app.store.getState());
}

async function followHeartForHour(app: TestApp) {
  for (let second = 0; second < 3600; second++) {
    await app.emitHeartSamples(70 + (second % 6));
    await app.advanceWithFrozenTimers(1000);
  }
}

it.each([
  [[60, 70, 80], 70],
  [[50, 60, 70, 80], 70],
  [[40], 50],
  [[130], 90],
  [[130, 60, 60], 70],
  [[60, 61], 61],
  [[72, 0], 72],
  [[72, -60], 72],
  [[72, NaN], 72],
  [[72, Infinity], 72],
])('turns the samples %p into %d BPM', async (bpms, expectedBpm) => {
  const app = await startApp(OPTIONS);

  await app.emitHeartSamples(...bpms);

  expect(getTempoBpm(app)).toBe(expectedBpm);
});

it('ignores samples while Follow heart is off', async () => {
  const app = await startApp({isPlaying: true});

  await app.emitHeartSamples(80);

  expect(getTempoBpm(app)).toBe(60);
});

it('returns to the manual tempo when Follow heart is turned off', async () => {
  const app = await startApp(OPTIONS);
  await app.emitHeartSamples(80);

  await app.dispatch(setFollowHeart(false));

  expect(getTempoBpm(app)).toBe(55);
});

it('times out 15 s after Follow heart is turned on', async () => {
  const app = await startApp({isPlaying: true});
  await app.dispatch(setFollowHeart(true));

  await app.advanceWithFrozenTimers(15_000);

  expect(selectIsHeartTimedOut(app.store.getState())).toBe(true);
});

it('resumes after a loss without the earlier samples', async () => {
  const app = await startApp(OPTIONS);
  await app.emitHeartSamples(90, 90);
  await app.advanceWithFrozenTimers(15_000);

  await app.emitHeartSamples(66);

  expect(getTempoBpm(app)).toBe(66);
});

it('causes no write and no snapshot in an hour of samples', async () => {
  const app = await startApp(OPTIONS);
  app.storage.writes = [];
  app.surfaceBridge.snapshots = [];

  await followHeartForHour(app);

  expect(app.storage.writes).toEqual([]);
  expect(app.surfaceBridge.snapshots).toEqual([]);
});

it('stores and publishes the same after an hour of samples as without any', async () => {
  const followingApp = await startApp(OPTIONS);
  const referenceApp = await startApp(OPTIONS);
  await followHeartForHour(followingApp);

  await followingApp.dispatch(setSound('clear'));
  await referenceApp.dispatch(setSound('clear'));

  expect(followingApp.storage.values).toEqual(referenceApp.storage.values);
  expect(followingApp.surfaceBridge.snapshots).toEqual(
    referenceApp.surfaceBridge.snapshots,
  );
});
