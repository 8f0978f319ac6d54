import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export type StoreProduct = {productId: string; displayPrice: string};

/** `expiresAtMs` is absent for a one-time product, and always on Android. */
export type StorePurchase = {productId: string; expiresAtMs?: number};

export type StorePurchases = {
  /** Verified and currently owned: never pending, refunded or expired. */
  purchases: StorePurchase[];
  /** False when the answer may have come from the store's offline cache. */
  isOnline: boolean;
};

export interface Spec extends TurboModule {
  /** Omits a product that the store does not know. Rejects when the store is unreachable. */
  getProducts(
    lifetimeProductId: string,
    monthlyProductId: string,
  ): Promise<StoreProduct[]>;
  /** Resolves with `purchased`, `pending`, `cancelled` or `alreadyOwned`. Rejects on any other result. */
  purchase(productId: string, isSubscription: boolean): Promise<string>;
  /** Shows no store dialog. Rejects when the store gives no definite answer. */
  getPurchases(): Promise<StorePurchases>;
  /** May show the store's sign-in dialog. */
  restorePurchases(): Promise<StorePurchases>;
  openSubscriptionSettings(productId: string): Promise<void>;
  /** Enables events. JavaScript calls it after subscribing. */
  enableEvents(): void;
  /** Signals that `getPurchases` may have a new answer. */
  readonly onPurchasesChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Billing');
