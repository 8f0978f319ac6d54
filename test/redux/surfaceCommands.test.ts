import fc from 'fast-check';
import {createQueueItem} from '../../dev/fakes/createFakeSurfaceBridge';
import {HOUR_MS, MINUTE_MS} from '../../src/constants/time';
import {logSleepTap} from '../../src/redux/thunks/sleepLog';
import {moveClock, skipTime, NOW, NOW_MS} from '../support/clock';
import {createEntry} from '../support/entries';
import {restartApp, startApp, type TestApp} from '../support/startApp';
import {
  delayReadOf,
  failReadOf,
  readStoredEntries,
  readStoredSettings,
} from '../support/storedValues';

const openEntry = createEntry('2027-01-08T20:00', null);

describe('a playback command', () => {
  it.each([
    [{type: 'pausePlayback'}, {status: 'paused'}],
    [{type: 'stopPlayback'}, {status: 'idle'}],
    [
      {type: 'setSound', soundId: 'rain'},
      {soundName: 'Rain', nextSoundId: 'waves'},
    ],
    [
      {type: 'setColor', colorHex: '#FF5A3C'},
      {colorHex: '#FF5A3C', nextColorHex: '#FF8FA3'},
    ],
    [{type: 'setVolume', volume: 0.45}, {volume: 0.45}],
    [{type: 'setVolume', volume: 1.7}, {volume: 1}],
    [{type: 'setVolume', volume: -0.2}, {volume: 0}],
  ] as const)(
    '%j shows in the next snapshot',
    async (command, expectedFields) => {
      const app = await startApp({isPlaying: true});

      await app.sendCommand(command);

      expect(app.getSnapshot()).toMatchObject(expectedFields);
    },
  );

  it('is stored before it is acknowledged', async () => {
    const app = await startApp();
    const storedSoundIds: string[] = [];
    app.surfaceBridge.acknowledgeCommand = async () =>
      void storedSoundIds.push(readStoredSettings(app.storage.values).soundId);

    await app.sendCommand({type: 'setSound', soundId: 'rain'});

    expect(storedSoundIds).toEqual(['rain']);
  });

  it.each([
    [30_000, 'playing'],
    [30_001, 'stopped'],
  ])(
    'that is %d ms old at launch leaves the player %s',
    async (ageMs, expectedTransport) => {
      const app = await startApp({
        queue: [
          createQueueItem({type: 'startPlayback', issuedAtMs: NOW_MS - ageMs}),
        ],
      });

      expect(app.audioPlayer.transport).toBe(expectedTransport);
    },
  );

  it('starts the sound before the log has loaded', async () => {
    const app = await startApp({
      queue: [
        createQueueItem({type: 'logAsleep'}),
        createQueueItem({type: 'startPlayback'}),
      ],
      ...delayReadOf('sleepLog'),
    });

    expect(app.audioPlayer.transport).toBe('playing');
  });

  it('runs the timer to idle with no screen mounted', async () => {
    const app = await startApp({settings: {timerMinutes: 1}});

    await app.sendCommand({type: 'startPlayback'});
    await app.advanceWithFrozenTimers(80_000);

    expect(app.surfaceBridge.snapshots.map(({status}) => status)).toEqual([
      'idle',
      'playing',
      'fading',
      'idle',
    ]);
  });

  it('is not applied again after a failed acknowledgement', async () => {
    const app = await startApp();
    app.surfaceBridge.acknowledgeCommand = () =>
      Promise.reject(new Error('acknowledgeCommand failed'));
    await app.sendCommand({type: 'startPlayback'});
    await app.emitAudioEvents('remoteStop');

    await app.setForeground(true);

    expect(app.getStatus()).toBe('idle');
  });

  it('fails after 15 s when the player never answers a start', async () => {
    const app = await startApp();
    app.audioPlayer.play = () => new Promise(() => {});

    await app.sendCommand({type: 'startPlayback'});
    await app.advanceTime(15_000);

    expect(app.surfaceBridge.outcomes).toEqual(['failed']);
  });

  it('reports a start that the phone refused', async () => {
    const app = await startApp();
    app.audioPlayer.isRefusingToPlay = true;

    await app.sendCommand({type: 'startPlayback', origin: 'watch'});

    expect(app.surfaceBridge.outcomes).toEqual(['failed']);
  });

  it.each([
    ['startPlayback', 'noAccess'],
    ['stopPlayback', 'applied'],
  ] as const)('%s without access reports %s', async (type, expectedOutcome) => {
    const app = await startApp({entitlement: null});

    await app.sendCommand({type});

    expect(app.surfaceBridge.outcomes).toEqual([expectedOutcome]);
  });
});

describe('a sleep command', () => {
  it.each(['widget', 'live', 'watch'] as const)(
    'from the origin %s gives the entry its id and origin',
    async origin => {
      const app = await startApp();

      await app.sendCommand({type: 'logAsleep', id: 'command-1', origin});

      expect(readStoredEntries(app.storage.values)).toMatchObject([
        {id: 'command-1', createdVia: origin},
      ]);
    },
  );

  it('from the lock-screen card closes the open entry', async () => {
    const app = await startApp({isPlaying: true, entries: [openEntry]});

    await app.emitAudioEvents('remoteSleepToggle');

    expect(app.getEntries()).toMatchObject([{endAt: NOW}]);
  });

  it('from the lock-screen card is kept while the log is unreadable', async () => {
    const app = await startApp({isPlaying: true, ...failReadOf('sleepLog')});

    await app.emitAudioEvents('remoteSleepToggle');
    skipTime(HOUR_MS);

    expect((await restartApp(app)).getEntries()).toMatchObject([
      {startAt: NOW, createdVia: 'live'},
    ]);
  });

  it('without a signal is read on a return to the foreground', async () => {
    const app = await startApp();
    app.surfaceBridge.queue = [createQueueItem({type: 'logAsleep'})];

    await app.setForeground(true);

    expect(app.getEntries()).toHaveLength(1);
  });

  it.each([
    ['logAsleep', 0],
    ['logAwake', 21 * HOUR_MS],
  ] as const)(
    '%s that does not fit the open entry becomes a question for the next launch',
    async (type, offsetMs) => {
      const app = await startApp({entries: [openEntry]});
      moveClock(offsetMs);

      await app.sendCommand({type});
      const restartedApp = await restartApp(app);

      expect(restartedApp.getEntries()).toEqual([openEntry]);
      expect(restartedApp.store.getState().sleepLog.rejectedTap).toMatchObject({
        type,
        entry: openEntry,
      });
    },
  );

  it('logAwake with no open entry does nothing', async () => {
    const app = await startApp();

    await app.sendCommand({type: 'logAwake'});

    expect(app.store.getState().sleepLog).toMatchObject({
      partitions: [],
      rejectedTap: null,
    });
  });

  it('in an unreadable queue is not overtaken by a tap in the app', async () => {
    const app = await startApp();
    app.surfaceBridge.readCommands = () =>
      Promise.reject(new Error('readCommands failed'));

    expect(await app.dispatch(logSleepTap('logAsleep'))).toEqual({
      status: 'logUnreadable',
    });
  });

  it('stays queued while its entry cannot be written', async () => {
    const app = await startApp();
    app.storage.isFull = true;

    await app.sendCommand({type: 'logAsleep'});

    expect((await restartApp(app)).getEntries()).toMatchObject([
      {startAt: NOW},
    ]);
  });
});

it.each([
  {type: 'openDoor'},
  {type: 'setSound', soundId: 'thunder'},
  {type: 'setVolume', volume: 'loud'},
  {type: 'logAsleep', issuedAtMs: 1e300},
])('drops the malformed command %j and applies the next', async fields => {
  const app = await startApp({
    queue: [
      createQueueItem(fields as never),
      createQueueItem({type: 'startPlayback'}),
    ],
  });

  expect(app.surfaceBridge.outcomes).toEqual(['ignored', 'applied']);
});

describe('with delayed commands, taps in the app and process ends', () => {
  type TapType = 'logAsleep' | 'logAwake';

  /** Each makes one tap, and returns the app that runs afterwards. */
  const DELIVERIES = {
    tapInApp: async (app: TestApp, type: TapType) => {
      await app.dispatch(logSleepTap(type));
      return app;
    },
    signalCommand: async (app: TestApp, type: TapType) => {
      await app.sendCommand({type});
      return app;
    },
    delayCommand: async (app: TestApp, type: TapType) => {
      app.surfaceBridge.queue.push(createQueueItem({type}));
      return app;
    },
    endProcessBeforeWrite: async (app: TestApp, type: TapType) => {
      app.storage.isFull = true;
      await app.sendCommand({type});
      return restartApp(app);
    },
    endProcessBeforeAcknowledgement: async (app: TestApp, type: TapType) => {
      app.surfaceBridge.acknowledgeCommand = () => new Promise(() => {});
      await app.sendCommand({type});
      return restartApp(app);
    },
  };
  type DeliveryName = keyof typeof DELIVERIES;

  async function tapAlternately(deliveryNames: DeliveryName[]) {
    let app = await startApp();
    const tapTimes = [];
    for (const [index, name] of deliveryNames.entries()) {
      skipTime(10 * MINUTE_MS);
      tapTimes.push(new Date().toISOString());
      app = await DELIVERIES[name](
        app,
        index % 2 === 0 ? 'logAsleep' : 'logAwake',
      );
    }
    return {tapTimes, entries: (await restartApp(app)).getEntries()};
  }

  it('logs every tap exactly once', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(
          fc.constantFrom(...(Object.keys(DELIVERIES) as DeliveryName[])),
          {minLength: 4},
        ),
        async deliveryNames => {
          const {tapTimes, entries} = await tapAlternately(deliveryNames);

          expect(
            entries
              .flatMap(({startAt, endAt}) => [startAt, endAt])
              .filter(Boolean),
          ).toEqual(tapTimes);
        },
      ),
      {seed: 1},
    ));
});
