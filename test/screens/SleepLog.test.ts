import {fireEvent, screen, within} from '@testing-library/react-native';
import {TouchableOpacity} from 'react-native';
import {MINUTE_MS} from '../../src/constants/time';
import {setClock} from '../support/clock';
import {createEntry} from '../support/entries';
import {advanceScreen, renderApp} from '../support/renderApp';
import type {AppOptions} from '../support/startApp';
import {delayReadOf, failReadOf} from '../support/storedValues';
import {
  getButton,
  pickDateTime,
  pressButtons,
  pressControl,
} from '../support/userActions';

const entries = [
  createEntry('2025-03-12T09:00', '2025-03-12T10:00'),
  createEntry('2027-01-01T12:00', '2027-01-01T14:00'),
  createEntry('2027-01-07T20:00', '2027-01-08T06:00'),
];

async function openSleepLog(options: AppOptions = {}) {
  const app = await renderApp({entries, ...options});
  await pressButtons('Sleep Log');
  return app;
}

function getSelectedDay() {
  return screen.getByRole('button', {selected: true});
}

it('opens on today when today has entries', async () => {
  await openSleepLog();

  expect(getSelectedDay()).toHaveAccessibleName('Friday, January 8, 6 h');
});

it('opens on the most recent day with entries otherwise', async () => {
  await openSleepLog({entries: entries.slice(0, 2)});

  expect(getSelectedDay()).toHaveAccessibleName('Friday, January 1, 2 h');
});

it.each([
  [['Previous week'], 'Friday, January 1, 2 h'],
  [['Previous week', 'Next week'], 'Friday, January 8, 6 h'],
  [['Previous week', 'Previous week', 'Go to today'], 'Friday, January 8, 6 h'],
  [[/^Thursday/], 'Thursday, January 7, 4 h'],
])('after %p selects %s', async (buttonNames, expectedDay) => {
  await openSleepLog();

  await pressButtons(...buttonNames);

  expect(getSelectedDay()).toHaveAccessibleName(expectedDay);
});

it('offers no week after this one', async () => {
  await openSleepLog();

  expect(getButton('Next week')).toBeDisabled();
});

it('selects the day of a pressed bar', async () => {
  await openSleepLog();
  const chart = screen.getByTestId('dailyTotalsChart', {
    includeHiddenElements: true,
  });

  fireEvent.press(within(chart).UNSAFE_getAllByType(TouchableOpacity)[3]!);

  expect(getSelectedDay()).toHaveAccessibleName('Thursday, January 7, 4 h');
});

it('jumps to a date in another year', async () => {
  await openSleepLog();

  await pickDateTime(/Go to date/, '2025-03-12T00:00');

  expect(screen.getByText('9:00 AM – 10:00 AM')).toBeOnTheScreen();
});

it('follows the clock across midnight', async () => {
  setClock('2027-01-08T23:59');
  const app = await openSleepLog({
    entries: [createEntry('2027-01-08T20:00', null)],
  });

  await advanceScreen(app, 2 * MINUTE_MS);

  expect(getSelectedDay()).toHaveAccessibleName('Saturday, January 9, 1 min');
});

it('shows times with the phone’s 24 h setting', async () => {
  const app = await renderApp({entries});
  app.device.is24HourClock = true;

  await pressButtons('Sleep Log');

  expect(screen.getByText('20:00 – 06:00')).toBeOnTheScreen();
});

it.each([
  'Daily average: 4 h',
  'Longest stretch: 10 h',
  'Vs week before: +2 h',
])('summarizes the week with “%s”', async label => {
  await openSleepLog();

  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

it('draws both parts of a night in the pattern view', async () => {
  await openSleepLog();

  await pressControl('tab', 'Pattern');

  expect(screen.getAllByTestId('patternSegment')).toHaveLength(2);
});

it('shows a spinner instead of the empty state while the log loads', async () => {
  await openSleepLog(delayReadOf('sleepLog'));

  expect(screen.getByLabelText('Loading the sleep log')).toBeOnTheScreen();
  expect(screen.queryByText(/No sleep logged yet/)).not.toBeOnTheScreen();
});

it('shows an error instead of the empty state when the log is unreadable', async () => {
  await openSleepLog(failReadOf('sleepLog'));

  expect(screen.getByText('The sleep log couldn’t be read.')).toBeOnTheScreen();
  expect(screen.queryByText(/No sleep logged yet/)).not.toBeOnTheScreen();
});

it('shows the entries after a Retry that works', async () => {
  const app = await openSleepLog(failReadOf('sleepLog'));
  app.storage.beforeRead = async () => {};

  await pressButtons('Retry');

  expect(screen.getByText('8:00 PM – 6:00 AM')).toBeOnTheScreen();
});
