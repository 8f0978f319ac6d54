import {fireEvent, screen, within} from '@testing-library/react-native';
import {Modal} from 'react-native';
import {renderApp} from '../support/renderApp';
import {getButton, pressButtons} from '../support/userActions';

async function submitCustomTimer(text: string) {
  const app = await renderApp({settings: {timerMinutes: 30}});
  await pressButtons('Timer, 30 min', 'Custom');
  fireEvent.changeText(screen.getByLabelText('Minutes'), text);
  await pressButtons('Set timer');
  return app;
}

it('starts the countdown on a preset', async () => {
  await renderApp({isPlaying: true});

  await pressButtons('Timer, off', '45 min');

  expect(getButton('Timer, fades out at 12:15 AM')).toHaveTextContent('45:00');
});

it('shows the remaining time', async () => {
  await renderApp({isPlaying: true, settings: {timerMinutes: 90}});

  await pressButtons(/^Timer/);

  expect(
    within(screen.UNSAFE_getByType(Modal)).getByText('1:30:00'),
  ).toBeOnTheScreen();
});

it.each([
  ['1', 1],
  ['720', 720],
  [' 25 ', 25],
])('accepts the custom value “%s”', async (text, expectedMinutes) => {
  const app = await submitCustomTimer(text);

  expect(app.store.getState().settings.timerMinutes).toBe(expectedMinutes);
});

it.each(['', '0', '721', '1.5', '1,5', '-5', '1e2', 'soon'])(
  'refuses the custom value “%s”',
  async text => {
    const app = await submitCustomTimer(text);

    expect(
      screen.getByText('Enter a whole number of minutes from 1 to 720.'),
    ).toBeOnTheScreen();
    expect(app.store.getState().settings.timerMinutes).toBe(30);
  },
);
