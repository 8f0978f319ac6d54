import {screen} from '@testing-library/react-native';
import {createEntry} from '../support/entries';
import {renderApp} from '../support/renderApp';
import {readStoredEntries} from '../support/storedValues';
import {getButton, pickDateTime, pressButtons} from '../support/userActions';

const existingEntry = createEntry('2027-01-08T20:00', '2027-01-08T22:00');

async function saveOverlappingEntry() {
  const app = await renderApp({entries: [existingEntry]});
  await pressButtons('Sleep Log', 'Add');
  await pickDateTime(/^Fell asleep, time/, '2027-01-08T21:00');
  await pickDateTime(/^Woke up, time/, '2027-01-08T23:00');
  await pressButtons('Save');
  return app;
}

describe('acceptance check 6: overlap validation', () => {
  it('names the overlapped entry', async () => {
    await saveOverlappingEntry();

    expect(
      screen.getByText('This overlaps the sleep from 8:00 PM to 10:00 PM.'),
    ).toBeOnTheScreen();
  });

  it('stores nothing', async () => {
    const app = await saveOverlappingEntry();

    expect(readStoredEntries(app.storage.values)).toEqual([existingEntry]);
  });

  it('keeps the input', async () => {
    await saveOverlappingEntry();

    expect(getButton('Fell asleep, time: 9:00 PM')).toBeOnTheScreen();
    expect(getButton('Woke up, time: 11:00 PM')).toBeOnTheScreen();
  });
});
