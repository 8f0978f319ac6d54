import NativeBilling from '../../../src/native/NativeBilling';
import {createStoreBilling} from '../../../src/services/billing/createStoreBilling';

jest.mock('../../../src/native/NativeBilling', () => ({
  enableEvents: jest.fn(),
  getProducts: jest.fn(),
  getPurchases: jest.fn(),
  onPurchasesChange: jest.fn(),
  purchase: jest.fn(),
  restorePurchases: jest.fn(),
}));

const nativeBilling = jest.mocked(NativeBilling);
const lifetime = {productId: 'app.lullbeat.lifetime', displayPrice: '19,99 €'};
const monthly = {
  productId: 'app.lullbeat.monthly',
  displayPrice: '2,99 €',
  expiresAtMs: Date.parse('2027-02-01T10:00Z'),
};

it('returns the store’s localized prices', async () => {
  nativeBilling.getProducts.mockResolvedValue([monthly, lifetime]);

  expect(await createStoreBilling().getProducts()).toEqual([
    {id: 'lifetime', displayPrice: '19,99 €'},
    {id: 'monthly', displayPrice: '2,99 €'},
  ]);
});

it('rejects when the store lacks a product', async () => {
  nativeBilling.getProducts.mockResolvedValue([lifetime]);

  await expect(createStoreBilling().getProducts()).rejects.toThrow(
    'app.lullbeat.monthly',
  );
});

it('buys Monthly as a subscription', async () => {
  nativeBilling.purchase.mockResolvedValue('purchased');

  await createStoreBilling().purchase('monthly');

  expect(nativeBilling.purchase.mock.lastCall).toEqual([
    'app.lullbeat.monthly',
    true,
  ]);
});

it.each([
  [[], {active: false, product: null, expiresAt: null}],
  [
    [monthly],
    {active: true, product: 'monthly', expiresAt: '2027-02-01T10:00:00.000Z'},
  ],
  [[monthly, lifetime], {active: true, product: 'lifetime', expiresAt: null}],
])(
  'derives the entitlement from the purchases %j',
  async (purchases, expectedEntitlement) => {
    nativeBilling.getPurchases.mockResolvedValue({purchases, isOnline: true});

    expect(await createStoreBilling().getEntitlement()).toEqual(
      expectedEntitlement,
    );
  },
);

it('gives no answer from the store’s offline cache', async () => {
  nativeBilling.getPurchases.mockResolvedValue({
    purchases: [lifetime],
    isOnline: false,
  });

  await expect(createStoreBilling().getEntitlement()).rejects.toThrow(
    'isOnline was false',
  );
});

it('accepts a restore that finds a purchase offline', async () => {
  nativeBilling.restorePurchases.mockResolvedValue({
    purchases: [lifetime],
    isOnline: false,
  });

  expect(await createStoreBilling().restore()).toMatchObject({active: true});
});

it('rejects a restore that finds nothing offline', async () => {
  nativeBilling.restorePurchases.mockResolvedValue({
    purchases: [],
    isOnline: false,
  });

  await expect(createStoreBilling().restore()).rejects.toThrow(
    'isOnline was false',
  );
});
