import fc from 'fast-check';
import {createQueueItem} from '../../dev/fakes/createFakeSurfaceBridge';
import {HOUR_MS, MINUTE_MS} from '../../src/constants/time';
import type {EntryChange} from '../../src/domain/sleep/partitions';
import {startPlayback} from '../../src/redux/thunks/playback';
import {
  deleteEntry,
  eraseAllEntries,
  logSleepTap,
  saveEntry,
  undoChange,
} from '../../src/redux/thunks/sleepLog';
import type {AppThunk} from '../../src/redux/types';
import {toIsoString} from '../../src/utils/toIsoString';
import {moveClock, skipTime, NOW} from '../support/clock';
import {
  createEntry,
  createInterval,
  findOverlappingEntries,
} from '../support/entries';
import {restartApp, startApp, type TestApp} from '../support/startApp';
import {readStoredEntries, readStoredSettings} from '../support/storedValues';

const openEntry = createEntry('2027-01-08T20:00', null);
const closedEntry = createEntry('2027-01-08T13:00', '2027-01-08T15:00');

type LogThunk = AppThunk<Promise<{status: string; change?: EntryChange}>>;

async function applyChange(app: TestApp, thunk: LogThunk) {
  return (await app.dispatch(thunk)).change!;
}

describe('Asleep and Awake', () => {
  it('Asleep stores an open entry that starts now', async () => {
    const app = await startApp();

    await app.dispatch(logSleepTap('logAsleep'));

    expect(readStoredEntries(app.storage.values)).toMatchObject([
      {startAt: NOW, endAt: null, createdVia: 'app'},
    ]);
  });

  it('Asleep starts no sound', async () => {
    const app = await startApp();

    await app.dispatch(logSleepTap('logAsleep'));

    expect(app.audioPlayer.transport).toBe('stopped');
  });

  it('a start of playback logs nothing', async () => {
    const app = await startApp();

    await app.dispatch(startPlayback());

    expect(app.getEntries()).toEqual([]);
  });

  it.each([
    [499, null],
    [500, '2027-01-08T23:30:00.500Z'],
  ])(
    'Awake %d ms after Asleep leaves the end %s',
    async (delayMs, expectedEndAt) => {
      const app = await startApp();
      await app.dispatch(logSleepTap('logAsleep'));
      skipTime(delayMs);

      await app.dispatch(logSleepTap('logAwake'));

      expect(app.getEntries()).toMatchObject([{endAt: expectedEndAt}]);
    },
  );

  it.each([
    ['after more than 24 h', 21 * HOUR_MS],
    ['after the clock moved back', -4 * HOUR_MS],
  ])('Awake %s invents no time', async (_description, offsetMs) => {
    const app = await startApp({entries: [openEntry]});
    moveClock(offsetMs);

    await app.dispatch(logSleepTap('logAwake'));

    expect(app.getEntries()).toEqual([openEntry]);
  });
});

describe('Undo', () => {
  it.each([
    ['logAsleep', closedEntry],
    ['logAwake', openEntry],
  ] as const)('reverses %s', async (tapType, entry) => {
    const app = await startApp({entries: [entry]});
    const change = await applyChange(app, logSleepTap(tapType));

    await app.dispatch(undoChange(change));

    expect(readStoredEntries(app.storage.values)).toEqual([entry]);
  });

  it('reverses Delete', async () => {
    const app = await startApp({entries: [closedEntry]});
    const change = await applyChange(app, deleteEntry(closedEntry));

    await app.dispatch(undoChange(change));

    expect(readStoredEntries(app.storage.values)).toEqual([closedEntry]);
  });

  it('refuses to bring back an entry whose time is taken', async () => {
    const app = await startApp({entries: [closedEntry]});
    const change = await applyChange(app, deleteEntry(closedEntry));
    await app.dispatch(
      saveEntry({
        interval: createInterval('2027-01-08T14:00', '2027-01-08T16:00'),
      }),
    );

    expect(await app.dispatch(undoChange(change))).toEqual({
      status: 'outdated',
    });
  });

  it('refuses to remove an entry that a widget has closed since', async () => {
    const app = await startApp();
    const change = await applyChange(app, logSleepTap('logAsleep'));
    skipTime(2000);
    await app.sendCommand({type: 'logAwake'});

    expect(await app.dispatch(undoChange(change))).toEqual({
      status: 'outdated',
    });
  });
});

describe('Erase all', () => {
  async function eraseLog() {
    const app = await startApp({
      isPlaying: true,
      entries: [closedEntry, openEntry],
      settings: {tempoBpm: 80},
    });
    await app.dispatch(eraseAllEntries());
    return app;
  }

  it('keeps the settings', async () => {
    const app = await eraseLog();

    expect(readStoredSettings(app.storage.values).tempoBpm).toBe(80);
  });

  it('resets the surfaces', async () => {
    const app = await eraseLog();

    expect(app.getSnapshot()?.asleepSinceMs).toBeNull();
  });

  it('leaves playback running', async () => {
    const app = await eraseLog();

    expect(app.audioPlayer.transport).toBe('playing');
  });

  it('includes a queued sleep command', async () => {
    const app = await startApp();
    app.surfaceBridge.queue = [createQueueItem({type: 'logAsleep'})];

    await app.dispatch(eraseAllEntries());

    expect((await restartApp(app)).getEntries()).toEqual([]);
  });
});

describe('any sequence of actions', () => {
  const stepArbitrary = fc.record({
    type: fc.constantFrom(
      'logAsleep',
      'logAwake',
      'add',
      'edit',
      'delete',
      'undo',
    ),
    clockOffsetMinutes: fc.integer({min: -30, max: 90}),
    startMinutesAgo: fc.nat(300),
    durationMinutes: fc.option(fc.nat(90)),
    targetIndex: fc.nat(3),
  });
  type Step =
    typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

  function createThunk(
    step: Step,
    app: TestApp,
    changes: EntryChange[],
  ): LogThunk | undefined {
    const entry = app.getEntries()[step.targetIndex];
    const change = changes.at(-1 - step.targetIndex);
    const startMs = Date.now() - step.startMinutesAgo * MINUTE_MS;
    const endAt =
      step.durationMinutes === null
        ? null
        : toIsoString(startMs + step.durationMinutes * MINUTE_MS);
    const interval = {startAt: toIsoString(startMs), endAt};
    switch (step.type) {
      case 'add':
        return saveEntry({interval});
      case 'edit':
        return saveEntry({original: entry, interval});
      case 'delete':
        return entry && deleteEntry(entry);
      case 'undo':
        return change && undoChange(change);
      default:
        return logSleepTap(step.type);
    }
  }

  async function collectStoredOverlaps(steps: Step[]) {
    const app = await startApp();
    const changes: EntryChange[] = [];
    const overlaps = [];
    for (const step of steps) {
      moveClock(step.clockOffsetMinutes * MINUTE_MS);
      const thunk = createThunk(step, app, changes);
      const change = thunk && (await applyChange(app, thunk));
      if (change) {
        changes.push(change);
      }
      overlaps.push(
        ...findOverlappingEntries(readStoredEntries(app.storage.values)),
      );
    }
    return overlaps;
  }

  it('stores no overlap and no second open entry', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(stepArbitrary, {minLength: 30}),
        async steps => {
          expect(await collectStoredOverlaps(steps)).toEqual([]);
        },
      ),
      {seed: 1},
    ));
});
