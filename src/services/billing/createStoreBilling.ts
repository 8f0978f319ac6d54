import * as v from 'valibot';
import {
  NO_ENTITLEMENT,
  PRODUCT_IDS,
  type ProductId,
  type StoreEntitlement,
} from '../../domain/entitlement/entitlement';
import NativeBilling, {type StorePurchase} from '../../native/NativeBilling';
import {createEmitter} from '../../utils/createEmitter';
import {toIsoString} from '../../utils/toIsoString';
import {PURCHASE_RESULTS, type Billing} from './Billing';

const STORE_IDS: Record<ProductId, string> = {
  lifetime: 'app.lullbeat.lifetime',
  monthly: 'app.lullbeat.monthly',
};

function toEntitlement(purchases: StorePurchase[]): StoreEntitlement {
  if (purchases.some(({productId}) => productId === STORE_IDS.lifetime)) {
    return {active: true, product: 'lifetime', expiresAt: null};
  }
  const monthly = purchases.find(
    ({productId}) => productId === STORE_IDS.monthly,
  );
  if (!monthly) {
    return NO_ENTITLEMENT;
  }
  const expiresAt = monthly.expiresAtMs
    ? toIsoString(monthly.expiresAtMs)
    : null;
  return {active: true, product: 'monthly', expiresAt};
}

export function createStoreBilling(): Billing {
  const {subscribe, emit} = createEmitter<void>();
  NativeBilling.onPurchasesChange(() => emit());
  NativeBilling.enableEvents();

  return {
    subscribe,
    async getProducts() {
      const storeProducts = await NativeBilling.getProducts(
        STORE_IDS.lifetime,
        STORE_IDS.monthly,
      );
      return PRODUCT_IDS.map(id => {
        const product = storeProducts.find(
          ({productId}) => productId === STORE_IDS[id],
        );
        if (!product) {
          throw new Error(
            `The store has no product with productId ${STORE_IDS[id]}`,
          );
        }
        return {id, displayPrice: product.displayPrice};
      });
    },
    async purchase(productId) {
      const result = await NativeBilling.purchase(
        STORE_IDS[productId],
        productId === 'monthly',
      );
      return v.parse(v.picklist(PURCHASE_RESULTS), result);
    },
    async restore() {
      const {purchases, isOnline} = await NativeBilling.restorePurchases();
      const entitlement = toEntitlement(purchases);
      if (!entitlement.active && !isOnline) {
        throw new Error(
          'restorePurchases found no purchase while isOnline was false',
        );
      }
      return entitlement;
    },
    async getEntitlement() {
      const {purchases, isOnline} = await NativeBilling.getPurchases();
      if (!isOnline) {
        throw new Error('getPurchases answered while isOnline was false');
      }
      return toEntitlement(purchases);
    },
    openSubscriptionSettings: () =>
      NativeBilling.openSubscriptionSettings(STORE_IDS.monthly),
  };
}
