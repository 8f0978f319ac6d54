import * as v from 'valibot';
import {DAY_MS} from '../../constants/time';

const OFFLINE_PERIOD_MS = 7 * DAY_MS;

export const PRODUCT_IDS = ['lifetime', 'monthly'] as const;

export type ProductId = (typeof PRODUCT_IDS)[number];

const entitlementSchema = v.object({
  active: v.boolean(),
  product: v.nullable(v.picklist(PRODUCT_IDS)),
  expiresAt: v.nullable(v.string()),
  checkedAt: v.pipe(v.string(), v.isoTimestamp()),
});

/** The store's last definite answer, and when it was given. */
export type Entitlement = v.InferOutput<typeof entitlementSchema>;

export type StoreEntitlement = Omit<Entitlement, 'checkedAt'>;

export const NO_ENTITLEMENT: StoreEntitlement = {
  active: false,
  product: null,
  expiresAt: null,
};

export function parseEntitlement(input: unknown): Entitlement {
  return v.parse(entitlementSchema, input);
}

export type Access = 'granted' | 'unverified' | 'none';

/** `expiresAt` is ignored: a subscription that cannot be checked has probably renewed. */
export function getAccess(
  {active, checkedAt}: Entitlement,
  nowMs: number,
): Access {
  if (!active) {
    return 'none';
  }
  return nowMs - Date.parse(checkedAt) <= OFFLINE_PERIOD_MS
    ? 'granted'
    : 'unverified';
}
