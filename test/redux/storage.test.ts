import {createSampleEntries} from '../../dev/fakes/createSampleEntries';
import {MINUTE_MS} from '../../src/constants/time';
import {setTempo} from '../../src/redux/slices/settingsSlice';
import {
  deleteEntry,
  eraseAllEntries,
  logSleepTap,
} from '../../src/redux/thunks/sleepLog';
import {retryStorage} from '../../src/redux/thunks/storage';
import storageVersion1 from '../fixtures/storageVersion1.json';
import {skipTime, NOW, NOW_MS} from '../support/clock';
import {restartApp, startApp, type AppOptions} from '../support/startApp';
import {
  createStoredValues,
  delayReadOf,
  failReadOf,
  readStoredEntries,
} from '../support/storedValues';

/** Two full partitions. */
const entries = createSampleEntries(400, NOW_MS);

function replaceStoredValue(
  key: string,
  replaceJson: (json: string) => string,
): AppOptions {
  const values = createStoredValues({entries});
  return {storedValues: {...values, [key]: replaceJson(values[key]!)}};
}

function truncateValueOf(key: string): AppOptions {
  return replaceStoredValue(key, json => json.slice(0, -10));
}

describe('format version 1', () => {
  const OPTIONS = {
    storedValues: storageVersion1,
    billingOutcome: 'offline',
  } as const;

  it('opens with every entry', async () => {
    const app = await startApp(OPTIONS);

    expect(app.getEntries()).toMatchObject([
      {
        startAt: '2027-01-07T19:30:00.000Z',
        endAt: '2027-01-08T06:10:00.000Z',
        createdVia: 'app',
      },
      {startAt: '2027-01-08T20:00:05.250Z', endAt: null, createdVia: 'widget'},
    ]);
  });

  it.each(['settings', 'entitlement'] as const)(
    'opens with every field of %s',
    async key => {
      const app = await startApp(OPTIONS);

      expect(app.store.getState()[key]).toMatchObject(
        (JSON.parse(storageVersion1[key]) as {data: object}).data,
      );
    },
  );

  it('opens with the question that was not asked yet', async () => {
    const app = await startApp(OPTIONS);

    expect(app.store.getState().sleepLog.rejectedTap?.tappedAt).toBe(
      '2027-01-08T21:00:00.000Z',
    );
  });

  it('is not rewritten by a launch', async () => {
    const app = await startApp(OPTIONS);

    expect(app.storage.writes).toEqual([]);
  });
});

it('keeps a setting that changed just before the process ended', async () => {
  const app = await startApp();

  await app.dispatch(setTempo(77));

  expect((await restartApp(app)).store.getState().settings.tempoBpm).toBe(77);
});

describe.each([
  ['fails', failReadOf],
  ['takes 6 s', delayReadOf],
  ['returns truncated JSON', truncateValueOf],
])('a read that %s', (_description, createFault) => {
  it.each(['settings', 'entitlement', 'sleepLog', 'sleepLog/1'])(
    'leaves the bytes of %s as they were',
    async key => {
      const app = await startApp({
        entries,
        billingOutcome: 'offline',
        ...createFault(key),
      });

      await app.advanceTime(10_000);

      expect(app.storage.writes).toEqual([]);
    },
  );

  it('of the log does not hold up the sound', async () => {
    const app = await startApp({
      entries,
      isPlaying: true,
      ...createFault('sleepLog'),
    });

    expect(app.audioPlayer.transport).toBe('playing');
  });
});

describe('an unreadable log', () => {
  it.each([
    ['a failed read', () => failReadOf('sleepLog/1')],
    ['a truncated partition', () => truncateValueOf('sleepLog/1')],
    [
      'a later format version',
      () =>
        replaceStoredValue('sleepLog', json =>
          json.replace('"version":1', '"version":2'),
        ),
    ],
    [
      'a missing partition',
      () =>
        replaceStoredValue('sleepLog', json =>
          json.replace('"partitionCount":2', '"partitionCount":3'),
        ),
    ],
  ])(
    'with %s is not overwritten by Asleep',
    async (_description, createFault) => {
      const app = await startApp({entries, ...createFault()});

      await app.dispatch(logSleepTap('logAsleep'));

      expect(app.storage.writes).toEqual([]);
    },
  );

  it('loads on Retry', async () => {
    const app = await startApp({entries, ...failReadOf('sleepLog/1')});
    app.storage.beforeRead = async () => {};

    await app.dispatch(retryStorage('sleepLog'));

    expect(app.getEntries()).toEqual(entries);
  });

  it('keeps a widget’s Asleep queued until it loads', async () => {
    const app = await startApp(failReadOf('sleepLog'));
    await app.sendCommand({type: 'logAsleep'});
    skipTime(MINUTE_MS);

    const restartedApp = await restartApp(app);

    expect(restartedApp.getEntries()).toMatchObject([{startAt: NOW}]);
  });

  it('can still be erased', async () => {
    const app = await startApp(truncateValueOf('sleepLog/1'));

    await app.dispatch(eraseAllEntries());

    expect(readStoredEntries(app.storage.values)).toEqual([]);
  });
});

it('does not overwrite unreadable settings when one changes', async () => {
  const app = await startApp(failReadOf('settings'));

  await app.dispatch(setTempo(77));
  await app.advanceTime(10_000);

  expect(app.storage.writes).toEqual([]);
});

it('logs a tap made during a slow read at the time of the tap', async () => {
  const app = await startApp({entries, ...delayReadOf('sleepLog')});

  void app.store.dispatch(logSleepTap('logAsleep'));
  await app.advanceTime(6000);

  expect(readStoredEntries(app.storage.values)).toMatchObject([
    ...entries,
    {startAt: NOW},
  ]);
});

it('retries a failed write', async () => {
  const app = await startApp();
  app.storage.isFull = true;
  await app.dispatch(logSleepTap('logAsleep'));

  app.storage.isFull = false;
  await app.advanceTime(5000);

  expect(readStoredEntries(app.storage.values)).toMatchObject([{startAt: NOW}]);
});

it('rewrites only the partition that a change concerns', async () => {
  const app = await startApp({entries});

  await app.dispatch(deleteEntry(entries[0]!));

  expect(app.storage.writes.flatMap(Object.keys)).toEqual(['sleepLog/0']);
});

it('leaves no entry in storage after Erase all', async () => {
  const app = await startApp({storedValues: storageVersion1});

  await app.dispatch(eraseAllEntries());

  expect(JSON.stringify(app.storage.values)).not.toContain('startAt');
});

it.each([
  ['Asleep', 1, 401, 1],
  ['Awake', 2, 401, 0],
  ['Delete', 3, 400, 0],
  ['Erase all', 4, 0, 0],
])(
  'opens whole when the process ends after the write of %s',
  async (_name, writeCount, expectedCount, expectedOpenCount) => {
    const storedValues = createStoredValues({entries});
    const app = await startApp({storedValues});
    await app.dispatch(logSleepTap('logAsleep'));
    skipTime(MINUTE_MS);
    await app.dispatch(logSleepTap('logAwake'));
    await app.dispatch(deleteEntry(entries[0]!));
    await app.dispatch(eraseAllEntries());

    Object.assign(storedValues, ...app.storage.writes.slice(0, writeCount));
    const restoredEntries = (await startApp({storedValues})).getEntries();

    expect(app.storage.writes).toHaveLength(4);
    expect(restoredEntries).toHaveLength(expectedCount);
    expect(restoredEntries.filter(({endAt}) => endAt === null)).toHaveLength(
      expectedOpenCount,
    );
  },
);
