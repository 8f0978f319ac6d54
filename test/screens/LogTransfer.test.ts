import {screen} from '@testing-library/react-native';
import {createEntry} from '../support/entries';
import {renderApp} from '../support/renderApp';
import {readStoredEntries} from '../support/storedValues';
import {pressButtons} from '../support/userActions';

const nap = createEntry('2027-01-08T13:00', '2027-01-08T15:00');
const CSV_TEXT =
  'Start,End\n2027-01-07 20:00,2027-01-08 06:00\n2027-01-08 14:00,2027-01-08 16:00';

async function openLogTransfer(entries = [nap]) {
  const app = await renderApp({entries});
  await pressButtons('Settings', 'Export or import');
  return app;
}

async function pickFile(text: string | null) {
  const app = await openLogTransfer();
  app.fileTransfer.pickedText = text;
  await pressButtons(/Import a CSV file/);
  return app;
}

describe('export', () => {
  it('shares a file named after today', async () => {
    const app = await openLogTransfer();

    await pressButtons(/Export as CSV/);

    expect(app.fileTransfer.sharedFiles).toMatchObject([
      {fileName: 'lullbeat-sleep-2027-01-08.csv'},
    ]);
  });

  it('says when there is nothing to export', async () => {
    await openLogTransfer([]);

    await pressButtons(/Export as CSV/);

    expect(
      screen.getByText('There is no sleep to export yet.'),
    ).toBeOnTheScreen();
  });
});

describe('import', () => {
  it.each([
    '1 entry will be added',
    '1 row skipped',
    'Line 3',
    /overlaps the sleep from 1:00 PM to 3:00 PM/,
  ])('previews %p', async expectedText => {
    await pickFile(CSV_TEXT);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('stores nothing when the preview is canceled', async () => {
    const app = await pickFile(CSV_TEXT);

    await pressButtons('Cancel');

    expect(readStoredEntries(app.storage.values)).toEqual([nap]);
  });

  it('adds the new entries beside the existing ones', async () => {
    const app = await pickFile(CSV_TEXT);

    await pressButtons('Add to my log');

    expect(readStoredEntries(app.storage.values)).toMatchObject([
      nap,
      {startAt: '2027-01-07T20:00:00.000Z', endAt: '2027-01-08T06:00:00.000Z'},
    ]);
  });

  it.each([
    ['Day first', '2026-04-03T13:00:00.000Z'],
    ['Month first', '2026-03-04T13:00:00.000Z'],
  ])(
    'reads an ambiguous date as the parent answers: %s',
    async (answer, expectedStartAt) => {
      const app = await pickFile(
        'Start,End\n03/04/2026 13:00,03/04/2026 14:00',
      );

      await pressButtons(answer, 'Add to my log');

      expect(app.getEntries().at(-1)?.startAt).toBe(expectedStartAt);
    },
  );

  it.each([
    ['', /empty/],
    ['Name,Weight\nA,4', /start/],
  ])(
    'names the cause when it refuses the file %j',
    async (text, expectedMessage) => {
      await pickFile(text);

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    },
  );

  it('refuses a file over 20 MB without reading it', async () => {
    const app = await openLogTransfer();
    const readText = jest.fn();
    app.fileTransfer.pickFile = async () => ({
      byteCount: 30_000_000,
      readText,
    });

    await pressButtons(/Import a CSV file/);

    expect(screen.getByText(/20 MB/)).toBeOnTheScreen();
    expect(readText).not.toHaveBeenCalled();
  });
});
