import {act, screen} from '@testing-library/react-native';
import {HOUR_MS, MINUTE_MS} from '../../src/constants/time';
import {skipTime} from '../support/clock';
import {createEntry} from '../support/entries';
import {advanceScreen, openApp, renderApp} from '../support/renderApp';
import {startApp} from '../support/startApp';
import {failReadOf, readStoredEntries} from '../support/storedValues';
import {
  doublePressButton,
  dragSlider,
  getButton,
  getSlider,
  pressButtons,
  pressControl,
  queryButton,
  runAccessibilityAction,
} from '../support/userActions';

const openEntry = createEntry('2027-01-08T22:48', null);

describe('on/off', () => {
  it('plays the deepest heartbeat at 30% after one tap', async () => {
    const app = await renderApp();

    await pressButtons('Turn on');

    expect(app.audioPlayer).toMatchObject({
      transport: 'playing',
      soundId: 'deepWomb',
      gain: 0.3,
    });
  });

  it('stops on Turn off', async () => {
    const app = await renderApp({isPlaying: true});

    await pressButtons('Turn off');

    expect(app.audioPlayer.transport).toBe('stopped');
  });

  it('shows a bedtime that a widget started, with its remaining time', async () => {
    const app = await startApp({settings: {timerMinutes: 30}});
    await app.sendCommand({type: 'startPlayback'});
    await app.advanceWithFrozenTimers(MINUTE_MS);

    await openApp(app);

    expect(getButton('Turn off')).toBeOnTheScreen();
    expect(screen.getByText('29:00')).toBeOnTheScreen();
  });

  it('turns off with a message when the sound cannot be played', async () => {
    const app = await renderApp();
    app.audioPlayer.isRefusingToPlay = true;

    await pressButtons('Turn on');

    expect(
      screen.getByText('The sound couldn’t be played. Please try again.'),
    ).toBeOnTheScreen();
    expect(getButton('Turn on')).toBeOnTheScreen();
  });
});

describe('sliders', () => {
  it('sets the gain by a drag', async () => {
    const app = await renderApp({isPlaying: true});

    await dragSlider('Volume', 55);

    expect(app.audioPlayer.gain).toBe(0.55);
  });

  it.each([
    ['Brightness', '5%'],
    ['Size', '20%'],
    ['Volume', '0%'],
  ])('stops %s at %s', async (name, expectedText) => {
    await renderApp();

    await dragSlider(name, -10);

    expect(getSlider(name)).toHaveAccessibilityValue({text: expectedText});
  });

  it('lets a screen reader adjust a value', async () => {
    await renderApp();

    await runAccessibilityAction(getSlider('Volume'), 'increment');

    expect(getSlider('Volume')).toHaveAccessibilityValue({text: '35%'});
  });
});

describe('Asleep/Awake', () => {
  it.each([
    [openEntry, 'Asleep for 43 min'],
    [
      createEntry('2027-01-08T20:00', '2027-01-08T21:20'),
      'Awake for 2 h 11 min',
    ],
  ])('counts the time since the last change', async (entry, expectedText) => {
    const app = await renderApp({entries: [entry]});

    await advanceScreen(app, MINUTE_MS);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('logs one entry for a double tap', async () => {
    const app = await renderApp();

    await doublePressButton('Asleep');

    expect(app.getEntries()).toMatchObject([{endAt: null}]);
  });

  it.each([
    ['Asleep', []],
    ['Awake', [openEntry]],
  ])('offers Undo after %s', async (name, entries) => {
    const app = await renderApp({entries});

    await pressButtons(name, 'Undo');

    expect(readStoredEntries(app.storage.values)).toEqual(entries);
  });

  it('asks for the wake time when Awake comes after 24 h', async () => {
    await renderApp({entries: [createEntry('2027-01-07T20:00', null)]});

    await pressButtons('Awake');

    expect(getButton('Woke up, time: Set the time')).toBeOnTheScreen();
  });

  it('asks to end the open entry after a second Asleep from a widget', async () => {
    const app = await startApp({entries: [openEntry]});
    skipTime(HOUR_MS);
    await app.sendCommand({type: 'logAsleep'});

    await openApp(app);

    expect(
      screen.getByText(
        'You tapped Asleep on Sat, Jan 9 at 12:30 AM, but the sleep from Fri, Jan 8 at 10:48 PM had not ended. End that sleep first.',
      ),
    ).toBeOnTheScreen();
  });

  it('keeps that question until an open sheet has closed', async () => {
    const app = await renderApp({entries: [openEntry]});
    await pressButtons('Timer, off');

    await act(() => app.sendCommand({type: 'logAsleep'}));

    expect(queryButton('Set wake time')).not.toBeOnTheScreen();
  });

  it('reports no error for a double tap on Undo', async () => {
    await renderApp();
    await pressButtons('Asleep');

    await doublePressButton('Undo');

    expect(screen.queryByText(/can’t be undone/)).not.toBeOnTheScreen();
  });

  it('shows a failed write', async () => {
    const app = await renderApp();
    app.storage.isFull = true;

    await pressButtons('Asleep');

    expect(
      screen.getByText(
        'The sleep log isn’t saved yet. Your phone may be full.',
      ),
    ).toBeOnTheScreen();
  });

  it('says that a tap was not logged when the log is unreadable', async () => {
    await renderApp(failReadOf('sleepLog'));

    await pressButtons('Asleep');

    expect(
      screen.getByText(
        'The sleep log couldn’t be read. This change was not made.',
      ),
    ).toBeOnTheScreen();
  });
});

describe('Follow heart', () => {
  it.each([
    [[], 'Open Lullbeat on your watch'],
    [[72], 'You: 72 BPM'],
    [[110], 'You: 110 BPM, tempo 90'],
  ])('with the samples %j shows “%s”', async (bpms, expectedText) => {
    const app = await renderApp();
    await pressControl('switch', /Follow heart/);

    await act(() => app.emitHeartSamples(...bpms));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('the listening status', () => {
  it.each([
    [false, 'Not listening'],
    [true, 'Listening'],
  ])('with isPlaying %s is %s', async (isPlaying, expectedText) => {
    await renderApp({isPlaying, settings: {cryDetection: true}});

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('is Soothing after a cry', async () => {
    const app = await renderApp({
      isPlaying: true,
      settings: {cryDetection: true},
    });

    await act(() => app.emitCry());

    expect(screen.getByText('Soothing')).toBeOnTheScreen();
  });
});

it('offers to reload unreadable settings only once the sound is off', async () => {
  await renderApp({isPlaying: true, ...failReadOf('settings')});
  expect(queryButton('Retry')).not.toBeOnTheScreen();

  await pressButtons('Turn off');

  expect(getButton('Retry')).toBeOnTheScreen();
});
