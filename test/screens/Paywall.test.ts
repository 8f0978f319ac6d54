import {act, screen} from '@testing-library/react-native';
import {createEntry} from '../support/entries';
import {advanceScreen, renderApp} from '../support/renderApp';
import type {AppOptions} from '../support/startApp';
import {delayReadOf, readStoredEntries} from '../support/storedValues';
import {
  doublePressButton,
  getButton,
  pressButtons,
  pressControl,
  queryButton,
  waitForTransition,
} from '../support/userActions';

const OUTDATED_ENTITLEMENT = {checkedAt: '2026-12-31T00:00:00.000Z'};

function openPaywall(options: AppOptions = {}) {
  return renderApp({entitlement: null, ...options});
}

describe('prices', () => {
  it.each([
    ['success', 'Lifetime', '$19.99'],
    ['success', 'Monthly', '$2.99'],
    ['offline', 'Lifetime', 'Unavailable'],
  ] as const)(
    'with the store outcome %s show %s as %s',
    async (billingOutcome, name, expectedPrice) => {
      await openPaywall({billingOutcome});

      expect(screen.getByRole('radio', {name})).toHaveTextContent(
        expectedPrice,
        {exact: false},
      );
    },
  );

  it('show a spinner while the store is slow', async () => {
    await openPaywall({billingOutcome: 'slow'});

    expect(screen.getAllByLabelText('Loading price')).toHaveLength(2);
  });

  it('load on Retry', async () => {
    const app = await openPaywall({billingOutcome: 'offline'});
    app.billing.outcome = 'success';

    await pressButtons('Retry');

    expect(screen.getByText('$19.99')).toBeOnTheScreen();
  });
});

it('buys the selected plan', async () => {
  const app = await openPaywall();

  await pressControl('radio', /Monthly/);
  await pressButtons('Subscribe Monthly');

  expect(app.store.getState().entitlement.product).toBe('monthly');
});

it('starts one purchase for a double tap', async () => {
  const app = await openPaywall();
  const purchaseSpy = jest.spyOn(app.billing, 'purchase');

  await doublePressButton('Buy Lifetime');

  expect(purchaseSpy).toHaveBeenCalledTimes(1);
});

it.each([
  ['slow', 'Buy Lifetime', 'Purchasing…'],
  ['pending', 'Buy Lifetime', /waiting for approval/],
  ['cancelled', 'Buy Lifetime', 'The purchase was canceled.'],
  [
    'success',
    'Restore',
    'No earlier purchase was found for this store account.',
  ],
  ['offline', 'Restore', /Couldn’t reach the store/],
] as const)(
  'with the store outcome %s answers %s with %p',
  async (outcome, buttonName, expectedText) => {
    const app = await openPaywall();
    app.billing.outcome = outcome;

    await pressButtons(buttonName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

it('reports a purchase that times out', async () => {
  const app = await openPaywall();
  Object.assign(app.billing, {outcome: 'slow', slowDelayMs: 600_000});

  await pressButtons('Buy Lifetime');
  await advanceScreen(app, 120_000);

  expect(screen.getByText(/The store didn’t answer in time/)).toBeOnTheScreen();
});

it.each([
  ['Terms', 'Terms of Use'],
  ['Privacy', 'We collect nothing'],
])('links to the bundled %s', async (buttonName, expectedText) => {
  await openPaywall();

  await pressButtons(buttonName);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('for an owner', () => {
  it('does not show while the cached entitlement is being read', async () => {
    await renderApp(delayReadOf('entitlement'));

    expect(queryButton('Restore')).not.toBeOnTheScreen();
  });

  it('does not show while a slow store verifies an outdated cache', async () => {
    await renderApp({
      entitlement: OUTDATED_ENTITLEMENT,
      billingOutcome: 'slow',
    });

    expect(getButton('Turn on')).toBeOnTheScreen();
  });

  it('says “Reconnect to verify” after 7 days offline', async () => {
    await renderApp({
      entitlement: OUTDATED_ENTITLEMENT,
      billingOutcome: 'offline',
    });

    expect(screen.getByText('Reconnect to verify')).toBeOnTheScreen();
  });

  it('closes when the purchase is verified', async () => {
    const app = await renderApp({
      entitlement: OUTDATED_ENTITLEMENT,
      billingOutcome: 'offline',
    });
    app.billing.outcome = 'success';

    await pressButtons('Verify');

    expect(getButton('Turn on')).toBeOnTheScreen();
  });
});

describe('after access is lost during a bedtime', () => {
  async function revokeAccess() {
    const app = await renderApp({
      isPlaying: true,
      entries: [createEntry('2027-01-08T20:00', null)],
    });
    await act(() => app.setOwnedProduct(null));
    await waitForTransition();
    return app;
  }

  it('offers Stop', async () => {
    const app = await revokeAccess();

    await pressButtons('Stop');

    expect(app.audioPlayer.transport).toBe('stopped');
  });

  it('offers Awake', async () => {
    const app = await revokeAccess();

    await pressButtons('Awake');

    expect(app.getEntries()).toMatchObject([
      {endAt: '2027-01-08T23:30:00.600Z'},
    ]);
  });

  it('links to export', async () => {
    const app = await revokeAccess();

    await pressButtons('Export or erase your sleep log', /Export as CSV/);

    expect(app.fileTransfer.sharedFiles).toHaveLength(1);
  });

  it('links to erase', async () => {
    const app = await revokeAccess();

    await pressButtons(
      'Export or erase your sleep log',
      'Erase all sleep entries',
      'Erase all',
    );

    expect(readStoredEntries(app.storage.values)).toEqual([]);
  });
});
