import {screen} from '@testing-library/react-native';
import {createEntry} from '../support/entries';
import {renderApp} from '../support/renderApp';
import type {AppOptions} from '../support/startApp';
import {readStoredEntries, readStoredSettings} from '../support/storedValues';
import {
  dragSlider,
  pressButtons,
  pressControl,
  waitForTransition,
} from '../support/userActions';

const nap = createEntry('2027-01-08T13:00', '2027-01-08T15:00');

async function openSettings(options: AppOptions = {}) {
  const app = await renderApp(options);
  await pressButtons('Settings');
  return app;
}

it('stores the fade length', async () => {
  const app = await openSettings();

  await dragSlider('Fade length', 45);

  expect(readStoredSettings(app.storage.values).fadeSeconds).toBe(45);
});

it.each([
  ['Cancel', [nap]],
  ['Erase all', []],
])(
  'answers the erase confirmation’s %s',
  async (buttonName, expectedEntries) => {
    const app = await openSettings({entries: [nap]});

    await pressButtons('Erase all sleep entries', buttonName);

    expect(readStoredEntries(app.storage.values)).toEqual(expectedEntries);
  },
);

describe('cry detection', () => {
  async function pressToggle(isPermissionGranted: boolean) {
    const app = await openSettings();
    app.cryDetector.microphone.isPermissionGranted = isPermissionGranted;
    await pressControl('switch', /Cry detection/);
    return app;
  }

  it('turns on when the microphone is allowed', async () => {
    await pressToggle(true);

    expect(screen.getByRole('switch', {name: /Cry detection/})).toBeChecked();
  });

  it('stays off when the microphone is denied', async () => {
    await pressToggle(false);

    expect(
      screen.getByRole('switch', {name: /Cry detection/}),
    ).not.toBeChecked();
  });

  it('links to the system settings when the microphone is denied', async () => {
    const app = await pressToggle(false);

    await pressButtons('Open phone settings');

    expect(app.device.hasOpenedSettings).toBe(true);
  });
});

it('stores the soothe preset apart from the current sound and light', async () => {
  const app = await openSettings();

  await pressButtons(/When a cry is heard/, /^Sound/, /^Waves/);
  await pressControl('radio', 'Lilac');
  await dragSlider('Brightness', 20);
  await dragSlider('Length', 5);

  expect(readStoredSettings(app.storage.values)).toMatchObject({
    soundId: 'deepWomb',
    colorHex: '#FF9F43',
    brightness: 0.6,
    soothePreset: {
      soundId: 'waves',
      colorHex: '#B7A2FF',
      brightness: 0.2,
      durationSec: 300,
    },
  });
});

it.each([
  ['noWatch', 'No watch'],
  ['appNotInstalled', 'App not installed'],
  ['notReachable', 'Not reachable'],
  ['connected', 'Connected'],
] as const)('shows the watch status %s', async (status, expectedText) => {
  const app = await openSettings();

  app.heartSource.setStatus(status);
  await waitForTransition();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('purchases', () => {
  it('confirms a restore', async () => {
    await openSettings();

    await pressButtons('Restore purchases');

    expect(screen.getByText('Your purchase is restored.')).toBeOnTheScreen();
  });

  it('opens the system subscription page', async () => {
    const app = await openSettings();
    const openSpy = jest.spyOn(app.billing, 'openSubscriptionSettings');

    await pressButtons('Manage subscription');

    expect(openSpy).toHaveBeenCalledTimes(1);
  });

  it('reminds a subscriber who buys Lifetime to cancel', async () => {
    await openSettings({entitlement: {product: 'monthly'}});

    await pressButtons(/Buy Lifetime/);

    expect(
      screen.getByText(
        'Lifetime is yours. Cancel Monthly so that it doesn’t renew.',
      ),
    ).toBeOnTheScreen();
  });
});

describe('About', () => {
  it.each([
    /is not a medical device/,
    /is not a baby monitor/,
    /on their back, on a firm, flat surface, in an empty crib/,
    /stay on this phone/,
    /^\d+\.\d+\.\d+$/,
  ])('states %p', async expectedText => {
    await openSettings();

    await pressButtons('About and safe sleep');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('links to the licenses', async () => {
    await openSettings();

    await pressButtons('About and safe sleep', 'Licenses');

    expect(screen.getByText('Figtree')).toBeOnTheScreen();
  });
});
