import pTimeout from 'p-timeout';
import {MINUTE_MS, SECOND_MS} from '../../constants/time';
import {
  getAccess,
  type ProductId,
  type StoreEntitlement,
} from '../../domain/entitlement/entitlement';
import type {Product} from '../../services/billing/Billing';
import {toIsoString} from '../../utils/toIsoString';
import {setAccess} from '../slices/appSlice';
import {setEntitlement} from '../slices/entitlementSlice';
import type {AppThunk} from '../types';
import {loadOrDiscardSlice, loadSlice} from './storage';

const QUERY_TIMEOUT = {milliseconds: 15 * SECOND_MS};
/** The parent may be typing a password. */
const DIALOG_TIMEOUT = {milliseconds: 2 * MINUTE_MS};

export type BillingOutcome =
  | 'purchased'
  | 'purchasedOverMonthly'
  | 'restored'
  | 'nothingToRestore'
  | 'pending'
  | 'cancelled'
  | 'timedOut'
  | 'purchaseFailed'
  | 'restoreFailed';

function applyEntitlement(response: StoreEntitlement): AppThunk<Promise<void>> {
  return async dispatch => {
    // The store's response is newer than any cache, so it may replace an unreadable one.
    await dispatch(loadOrDiscardSlice('entitlement'));
    dispatch(setEntitlement({...response, checkedAt: toIsoString(Date.now())}));
    dispatch(setAccess(response.active ? 'granted' : 'none'));
  };
}

/** Access is reduced only here, after the store has been asked, so an owner who is online never sees the paywall. */
export function refreshEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {billing}) => {
    await dispatch(loadSlice('entitlement'));
    const {checkedAt} = getState().entitlement;
    const response = await pTimeout(
      billing.getEntitlement(),
      QUERY_TIMEOUT,
    ).catch(() => null);
    const {entitlement} = getState();
    if (response === null) {
      dispatch(setAccess(getAccess(entitlement, Date.now())));
      return;
    }
    // A query that began before a purchase completed must not revoke that purchase.
    const isOutdated = !response.active && entitlement.checkedAt !== checkedAt;
    if (!isOutdated) {
      await dispatch(applyEntitlement(response));
    }
  };
}

/** Resolves with null when the store is unreachable or too slow. */
export function loadProducts(): AppThunk<Promise<Product[] | null>> {
  return (_dispatch, _getState, {billing}) =>
    pTimeout(billing.getProducts(), QUERY_TIMEOUT).catch(() => null);
}

function requestRestore(): AppThunk<Promise<BillingOutcome>> {
  return async (dispatch, _getState, {billing}) => {
    const response = await billing.restore();
    await dispatch(applyEntitlement(response));
    return response.active ? 'restored' : 'nothingToRestore';
  };
}

function requestPurchase(
  productId: ProductId,
): AppThunk<Promise<BillingOutcome>> {
  return async (dispatch, getState, {billing}) => {
    const isOverMonthly =
      productId === 'lifetime' && getState().entitlement.product === 'monthly';
    const result = await billing.purchase(productId);
    if (result === 'alreadyOwned') {
      return dispatch(requestRestore());
    }
    if (result !== 'purchased') {
      return result;
    }
    await dispatch(
      applyEntitlement({active: true, product: productId, expiresAt: null}),
    );
    return isOverMonthly ? 'purchasedOverMonthly' : 'purchased';
  };
}

/** `request` keeps running after the timeout, so a late success still unlocks the app. */
function awaitStoreDialog(
  request: Promise<BillingOutcome>,
  failureOutcome: BillingOutcome,
): Promise<BillingOutcome> {
  return pTimeout(request, {
    ...DIALOG_TIMEOUT,
    fallback: () => 'timedOut' as const,
  }).catch(() => failureOutcome);
}

export function purchaseProduct(
  productId: ProductId,
): AppThunk<Promise<BillingOutcome>> {
  return dispatch =>
    awaitStoreDialog(dispatch(requestPurchase(productId)), 'purchaseFailed');
}

export function restorePurchases(): AppThunk<Promise<BillingOutcome>> {
  return dispatch =>
    awaitStoreDialog(dispatch(requestRestore()), 'restoreFailed');
}
