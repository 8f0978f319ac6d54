import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {act} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {createEntry} from '../support/entries';
import {renderApp} from '../support/renderApp';
import {getButton, pressButtons} from '../support/userActions';

afterEach(() => jest.restoreAllMocks());

async function openDialog(fieldName: RegExp) {
  const openSpy = jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockImplementation();
  await renderApp({
    entries: [createEntry('2027-01-08T13:00', '2027-01-08T15:00')],
  });
  await pressButtons('Sleep Log', /^1:00 PM/);
  jest.replaceProperty(Platform, 'OS', 'android');
  await pressButtons(fieldName);
  return openSpy.mock.calls.flat();
}

it.each([
  [/^Fell asleep, date/, 'date'],
  [/^Fell asleep, time/, 'time'],
])('opens one dialog for %p', async (fieldName, mode) => {
  expect(await openDialog(fieldName)).toMatchObject([
    {mode, value: new Date('2027-01-08T13:00')},
  ]);
});

it('keeps the time when the date dialog answers', async () => {
  const [dialog] = await openDialog(/^Fell asleep, date/);

  act(() => dialog!.onValueChange!({} as never, new Date('2027-01-07T00:00')));

  expect(getButton('Fell asleep, date: Thu, Jan 7')).toBeOnTheScreen();
  expect(getButton('Fell asleep, time: 1:00 PM')).toBeOnTheScreen();
});
