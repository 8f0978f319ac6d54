import {act, screen} from '@testing-library/react-native';
import {createEntry} from '../support/entries';
import {renderApp} from '../support/renderApp';
import {readStoredEntries} from '../support/storedValues';
import {setTimeZone} from '../support/timeZone';
import {
  doublePressButton,
  getButton,
  pickDateTime,
  pressButtons,
  pressControl,
} from '../support/userActions';

const nap = createEntry('2027-01-08T13:00', '2027-01-08T15:00');

async function openEntry(entry = nap) {
  const app = await renderApp({entries: [entry]});
  await pressButtons('Sleep Log', /M – /);
  return app;
}

it('shows a saved change in the list', async () => {
  await openEntry();

  await pickDateTime(/^Woke up, time/, '2027-01-08T15:45');
  await pressButtons('Save');

  expect(screen.getByText('1:00 PM – 3:45 PM')).toBeOnTheScreen();
});

it.each([
  [
    /^Woke up, time/,
    '2027-01-08T12:00',
    'The wake time must be later than the start.',
  ],
  [
    /^Woke up, time/,
    '2027-01-08T23:45',
    'A sleep can’t start or end in the future.',
  ],
  [
    /^Fell asleep, date/,
    '2027-01-07T00:00',
    'A sleep can’t be longer than 24 hours.',
  ],
])(
  'answers %p set to %s with “%s”',
  async (fieldName, time, expectedMessage) => {
    await openEntry();

    await pickDateTime(fieldName, time);
    await pressButtons('Save');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  },
);

it('invents no wake time for a new entry', async () => {
  await renderApp();

  await pressButtons('Sleep Log', 'Add', 'Save');

  expect(
    screen.getByText('Set the wake time, or turn on Still asleep.'),
  ).toBeOnTheScreen();
});

it('refuses a second open entry', async () => {
  await renderApp({entries: [createEntry('2027-01-08T20:00', null)]});
  await pressButtons('Sleep Log', 'Add');

  await pressControl('switch', 'Still asleep');
  await pressButtons('Save');

  expect(
    screen.getByText(
      'The sleep from 8:00 PM is still in progress. End it first.',
    ),
  ).toBeOnTheScreen();
});

it('adds one entry and returns to the log on a double tap of Save', async () => {
  const app = await renderApp();
  await pressButtons('Sleep Log', 'Add');
  await pressControl('switch', 'Still asleep');

  await doublePressButton('Save');

  expect(app.getEntries()).toHaveLength(1);
  expect(screen.getByText('10:30 PM – now')).toBeOnTheScreen();
});

it.each([
  ['America/New_York', '2024-11-03T05:50:30.000Z', '2024-11-03T06:10:30.000Z'],
  ['Europe/Berlin', '2024-10-27T00:50:30.000Z', '2024-10-27T01:10:30.000Z'],
  [
    'Australia/Lord_Howe',
    '2024-04-06T14:50:30.000Z',
    '2024-04-06T15:10:30.000Z',
  ],
])(
  'saves an entry inside the repeated hour in %s unchanged',
  async (timeZone, startAt, endAt) => {
    setTimeZone(timeZone);
    const app = await openEntry(createEntry(startAt, endAt));

    await pressButtons(/^Woke up, time/, 'Done', 'Save');

    expect(getButton('Add')).toBeOnTheScreen();
    expect(readStoredEntries(app.storage.values)).toMatchObject([
      {startAt, endAt},
    ]);
  },
);

it.each([
  [['Delete'], []],
  [['Delete', 'Undo'], [nap]],
])('stores the result of %j', async (buttonNames, expectedEntries) => {
  const app = await openEntry();

  await pressButtons(...buttonNames);

  expect(readStoredEntries(app.storage.values)).toEqual(expectedEntries);
});

it('keeps unsaved input when leaving is declined', async () => {
  await openEntry();
  await pickDateTime(/^Woke up, time/, '2027-01-08T15:45');

  await pressButtons('Back', 'Keep editing');

  expect(getButton('Woke up, time: 3:45 PM')).toBeOnTheScreen();
});

it('leaves the entry as it was on Discard', async () => {
  await openEntry();
  await pickDateTime(/^Woke up, time/, '2027-01-08T15:45');

  await pressButtons('Back', 'Discard');

  expect(screen.getByText('1:00 PM – 3:00 PM')).toBeOnTheScreen();
});

it('does not carry a draft into the entry that a widget’s tap asks about', async () => {
  const app = await renderApp({
    entries: [createEntry('2027-01-08T20:00', null)],
  });
  await pressButtons('Sleep Log', 'Add');
  await act(() => app.sendCommand({type: 'logAsleep'}));

  await pressButtons('Set wake time');

  expect(getButton('Fell asleep, time: 8:00 PM')).toBeOnTheScreen();
});
