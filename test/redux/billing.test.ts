import {DAY_MS, MINUTE_MS} from '../../src/constants/time';
import {
  loadProducts,
  purchaseProduct,
  refreshEntitlement,
  restorePurchases,
} from '../../src/redux/thunks/billing';
import {startPlayback} from '../../src/redux/thunks/playback';
import {toIsoString} from '../../src/utils/toIsoString';
import {skipTime, NOW, NOW_MS} from '../support/clock';
import {restartApp, startApp, type TestApp} from '../support/startApp';
import {failReadOf} from '../support/storedValues';

const YESTERDAY = toIsoString(NOW_MS - DAY_MS);

function getAccess(app: TestApp) {
  return app.store.getState().app.access;
}

function makeStoreSlow(app: TestApp, slowDelayMs: number) {
  Object.assign(app.billing, {outcome: 'slow', slowDelayMs});
}

describe('offline', () => {
  it.each([
    ['lifetime', 7 * DAY_MS, 'granted'],
    ['lifetime', 7 * DAY_MS + 1, 'unverified'],
    ['monthly', 7 * DAY_MS, 'granted'],
    ['monthly', 7 * DAY_MS + 1, 'unverified'],
  ] as const)(
    'a %s checked %d ms ago is %s',
    async (product, ageMs, expectedAccess) => {
      const app = await startApp({
        billingOutcome: 'offline',
        entitlement: {product, checkedAt: toIsoString(NOW_MS - ageMs)},
      });

      expect(getAccess(app)).toBe(expectedAccess);
    },
  );

  it('a Monthly past its expiry is honored', async () => {
    const app = await startApp({
      billingOutcome: 'offline',
      entitlement: {product: 'monthly', expiresAt: YESTERDAY},
    });

    expect(getAccess(app)).toBe('granted');
  });

  it('a refresh reads a cache that was unreadable at launch', async () => {
    const app = await startApp({
      billingOutcome: 'offline',
      ...failReadOf('entitlement'),
    });
    app.storage.beforeRead = async () => {};

    await app.dispatch(refreshEntitlement());

    expect(getAccess(app)).toBe('granted');
  });

  it('checkedAt does not advance', async () => {
    const app = await startApp({
      billingOutcome: 'offline',
      entitlement: {checkedAt: YESTERDAY},
    });

    expect(app.store.getState().entitlement.checkedAt).toBe(YESTERDAY);
  });

  it('a purchase from the previous launch is honored', async () => {
    const app = await startApp({entitlement: null});
    await app.dispatch(purchaseProduct('monthly'));

    const restartedApp = await restartApp(app, {billingOutcome: 'offline'});

    expect(getAccess(restartedApp)).toBe('granted');
  });
});

describe('online', () => {
  it('a launch advances checkedAt', async () => {
    const app = await startApp({entitlement: {checkedAt: YESTERDAY}});

    expect(app.store.getState().entitlement.checkedAt).toBe(NOW);
  });

  it('a return to the foreground advances checkedAt', async () => {
    const app = await startApp();
    skipTime(DAY_MS);

    await app.setForeground(true);

    expect(app.store.getState().entitlement.checkedAt).toBe(
      '2027-01-09T23:30:00.000Z',
    );
  });

  it('a refund or an expiry revokes access', async () => {
    const app = await startApp();

    await app.setOwnedProduct(null);

    expect(getAccess(app)).toBe('none');
  });

  it('an answer from before a purchase does not revoke it', async () => {
    const app = await startApp({entitlement: null});
    makeStoreSlow(app, 5000);
    void app.store.dispatch(refreshEntitlement());
    await app.advanceTime(1000);
    app.billing.outcome = 'success';

    await app.dispatch(purchaseProduct('lifetime'));
    await app.advanceTime(5000);

    expect(getAccess(app)).toBe('granted');
  });
});

describe('a store that does not answer', () => {
  it.each([0, 16_000])(
    'leaves an owner’s access granted %d ms after the launch',
    async elapsedMs => {
      const app = await startApp({billingOutcome: 'slow'});

      await app.advanceTime(elapsedMs);

      expect(getAccess(app)).toBe('granted');
    },
  );

  it('makes prices unavailable after 15 s', async () => {
    const app = await startApp({billingOutcome: 'slow'});

    const products = app.store.dispatch(loadProducts());
    await app.advanceTime(15_000);

    await expect(products).resolves.toBeNull();
  });
});

describe('a purchase', () => {
  it.each([
    ['success', 'purchased', 'granted'],
    ['alreadyOwned', 'restored', 'granted'],
    ['pending', 'pending', 'none'],
    ['cancelled', 'cancelled', 'none'],
    ['failure', 'purchaseFailed', 'none'],
    ['offline', 'purchaseFailed', 'none'],
  ] as const)(
    'with the store outcome %s reports %s',
    async (billingOutcome, expectedOutcome, expectedAccess) => {
      const app = await startApp({entitlement: null, billingOutcome});

      expect(await app.dispatch(purchaseProduct('lifetime'))).toBe(
        expectedOutcome,
      );
      expect(getAccess(app)).toBe(expectedAccess);
    },
  );

  it.each([
    [119_000, 'purchased'],
    [121_000, 'timedOut'],
  ])('that takes %d ms reports %s', async (delayMs, expectedOutcome) => {
    const app = await startApp({entitlement: null});
    makeStoreSlow(app, delayMs);

    const outcome = app.store.dispatch(purchaseProduct('lifetime'));
    await app.advanceTime(2 * MINUTE_MS);

    await expect(outcome).resolves.toBe(expectedOutcome);
  });

  it('that succeeds after the timeout still unlocks', async () => {
    const app = await startApp({entitlement: null});
    makeStoreSlow(app, 3 * MINUTE_MS);

    void app.store.dispatch(purchaseProduct('lifetime'));
    await app.advanceTime(3 * MINUTE_MS);

    expect(getAccess(app)).toBe('granted');
  });

  it('that was pending unlocks when it is approved', async () => {
    const app = await startApp({entitlement: null, billingOutcome: 'pending'});
    await app.dispatch(purchaseProduct('lifetime'));

    await app.setOwnedProduct('lifetime');

    expect(getAccess(app)).toBe('granted');
  });
});

it('keeps an owner’s access when a restore cannot reach the store', async () => {
  const app = await startApp({billingOutcome: 'offline'});

  await app.dispatch(restorePurchases());

  expect(getAccess(app)).toBe('granted');
});

it('keeps running playback when access is lost', async () => {
  const app = await startApp({isPlaying: true});

  await app.setOwnedProduct(null);

  expect(app.audioPlayer.transport).toBe('playing');
});

it('starts no playback without access', async () => {
  const app = await startApp({entitlement: null});

  await app.dispatch(startPlayback());

  expect(app.audioPlayer.transport).toBe('stopped');
});
