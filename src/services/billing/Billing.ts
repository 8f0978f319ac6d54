import type {
  ProductId,
  StoreEntitlement,
} from '../../domain/entitlement/entitlement';
import type {Subscribe} from '../../utils/createEmitter';

export type Product = {id: ProductId; displayPrice: string};

export const PURCHASE_RESULTS = [
  'purchased',
  'pending',
  'cancelled',
  'alreadyOwned',
] as const;

type PurchaseResult = (typeof PURCHASE_RESULTS)[number];

export type Billing = {
  /** Returns both products with localized prices, or rejects. */
  getProducts: () => Promise<Product[]>;
  /** Rejects when the store refuses the purchase or is unreachable. */
  purchase: (productId: ProductId) => Promise<PurchaseResult>;
  /** Rejects when it finds nothing and the store is unreachable. */
  restore: () => Promise<StoreEntitlement>;
  /** Rejects unless the store gave a definite answer while online. */
  getEntitlement: () => Promise<StoreEntitlement>;
  openSubscriptionSettings: () => Promise<void>;
  /** Signals a renewal, a refund or an approved pending purchase. */
  subscribe: Subscribe<void>;
};
