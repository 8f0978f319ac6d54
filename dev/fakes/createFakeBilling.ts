import {SECOND_MS} from '../../src/constants/time';
import {
  PRODUCT_IDS,
  type ProductId,
  type StoreEntitlement,
} from '../../src/domain/entitlement/entitlement';
import type {Billing} from '../../src/services/billing/Billing';
import type {KeyValueStorage} from '../../src/services/storage/KeyValueStorage';
import {createEmitter} from '../../src/utils/createEmitter';

export const FAKE_OUTCOMES = [
  'success',
  'failure',
  'alreadyOwned',
  'offline',
  'slow',
  'cancelled',
  'pending',
] as const;

export type FakeOutcome = (typeof FAKE_OUTCOMES)[number];

export type FakeBilling = Billing & {
  /** `alreadyOwned` is a reinstall: the account has Lifetime, which only a restore finds. */
  outcome: FakeOutcome;
  /** How long each call takes while `outcome` is `slow`. */
  slowDelayMs: number;
  /** Simulates an approval, a refund or an expiry. */
  setOwnedProduct: (productId: ProductId | null) => Promise<void>;
};

/** `storage` stands for the store account, so a purchase survives a reload. */
export function createFakeBilling(storage: KeyValueStorage): FakeBilling {
  const {subscribe, emit} = createEmitter<void>();

  async function contactStore() {
    if (billing.outcome === 'offline') {
      throw new Error('outcome is offline');
    }
    if (billing.outcome === 'slow') {
      await new Promise<void>(resolve =>
        setTimeout(resolve, billing.slowDelayMs),
      );
    }
  }

  async function readEntitlement(): Promise<StoreEntitlement> {
    const ownedProduct = await storage.getItem('ownedProduct');
    const product = PRODUCT_IDS.find(id => id === ownedProduct) ?? null;
    await contactStore();
    return {active: product !== null, product, expiresAt: null};
  }

  const billing: FakeBilling = {
    outcome: 'success',
    slowDelayMs: 20 * SECOND_MS,
    subscribe,
    async getProducts() {
      await contactStore();
      return [
        {id: 'lifetime', displayPrice: '$19.99'},
        {id: 'monthly', displayPrice: '$2.99'},
      ];
    },
    async purchase(productId) {
      const {outcome} = billing;
      await contactStore();
      switch (outcome) {
        case 'failure':
          throw new Error('outcome is failure');
        case 'alreadyOwned':
        case 'cancelled':
        case 'pending':
          return outcome;
        default:
          await storage.setMany({ownedProduct: productId});
          return 'purchased';
      }
    },
    async restore() {
      if (billing.outcome === 'alreadyOwned') {
        await storage.setMany({ownedProduct: 'lifetime'});
      }
      return readEntitlement();
    },
    getEntitlement: readEntitlement,
    openSubscriptionSettings: contactStore,
    async setOwnedProduct(productId) {
      await storage.setMany({ownedProduct: productId ?? ''});
      emit();
    },
  };
  return billing;
}
