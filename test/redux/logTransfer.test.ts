import {createSampleEntries} from '../../dev/fakes/createSampleEntries';
import {exportSleepCsv} from '../../src/domain/sleep/exportSleepCsv';
import {
  commitImport,
  exportLog,
  previewImport,
  type ImportPreview,
} from '../../src/redux/thunks/logTransfer';
import {eraseAllEntries} from '../../src/redux/thunks/sleepLog';
import {NOW_MS} from '../support/clock';
import {createEntry} from '../support/entries';
import {startApp, type TestApp} from '../support/startApp';
import {setTimeZone} from '../support/timeZone';

const CSV_TEXT = 'Start,End\n2027-01-07 20:00,2027-01-08 06:00';

/** Import and export yield between batches with a timer. */
async function runBatches<Result>(work: Promise<Result>): Promise<Result> {
  await jest.runAllTimersAsync();
  return work;
}

function previewText(app: TestApp, csvText: string) {
  return runBatches(
    app.store.dispatch(previewImport(csvText)),
  ) as Promise<ImportPreview>;
}

async function importText(app: TestApp, csvText: string) {
  await runBatches(
    app.store.dispatch(commitImport(await previewText(app, csvText))),
  );
}

it('gives the same instants after an export, an erase and an import in another time zone', async () => {
  const interval = {
    startAt: '2024-10-27T00:50:30.123Z',
    endAt: '2024-10-27T01:10:05.456Z',
  };
  setTimeZone('Europe/Berlin');
  const app = await startApp({
    entries: [createEntry(interval.startAt, interval.endAt)],
  });
  await runBatches(app.store.dispatch(exportLog()));
  await app.dispatch(eraseAllEntries());
  setTimeZone('Australia/Lord_Howe');

  await importText(app, app.fileTransfer.sharedFiles[0]!.csvText);

  expect(app.getEntries()).toMatchObject([interval]);
});

it('adds nothing on a second import', async () => {
  const app = await startApp();
  await importText(app, CSV_TEXT);

  await importText(app, CSV_TEXT);

  expect(app.getEntries()).toHaveLength(1);
});

it('adds nothing when the log has changed since the preview', async () => {
  const app = await startApp();
  const preview = await previewText(app, CSV_TEXT);
  await app.sendCommand({
    type: 'logAsleep',
    issuedAtMs: Date.parse('2027-01-08T05:00'),
  });

  expect(await runBatches(app.store.dispatch(commitImport(preview)))).toBe(
    'outdated',
  );
});

it('lets a fade finish during a long import', async () => {
  const csvText = await runBatches(
    exportSleepCsv(createSampleEntries(5000, NOW_MS)),
  );
  const app = await startApp({isPlaying: true, settings: {timerMinutes: 1}});
  const onProgress = jest.fn<void, [number]>();
  void app.store.dispatch(previewImport(csvText, {onProgress}));
  await jest.advanceTimersToNextTimerAsync(3);

  await app.advanceWithFrozenTimers(80_000);

  expect(onProgress.mock.lastCall![0]).toBeLessThan(1);
  expect(app.audioPlayer.transport).toBe('stopped');
});
