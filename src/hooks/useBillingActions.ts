import {useState} from 'react';
import {usePlatform} from '../context/PlatformContext';
import type {ProductId} from '../domain/entitlement/entitlement';
import {useAppDispatch} from '../redux/hooks';
import {
  purchaseProduct,
  restorePurchases,
  type BillingOutcome,
} from '../redux/thunks/billing';
import {useExclusiveTask} from './useExclusiveTask';
import {useShowToast} from './useShowToast';

const ERROR_MESSAGES = {
  cancelled: 'The purchase was canceled.',
  nothingToRestore: 'No earlier purchase was found for this store account.',
  purchaseFailed: 'The purchase didn’t go through. Please try again.',
  restoreFailed:
    'Couldn’t reach the store to restore. Check your connection and try again.',
  timedOut:
    'The store didn’t answer in time. Lullbeat will unlock if it goes through.',
};

export function useBillingActions() {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const {billing} = usePlatform().services;
  const {runningTaskName, runTask} = useExclusiveTask<'purchase' | 'restore'>();
  const [isPending, setIsPending] = useState(false);

  function manageSubscription() {
    billing.openSubscriptionSettings().catch(() =>
      showToast({
        message:
          'Couldn’t open your subscriptions. You can find them in the store app.',
        isError: true,
      }),
    );
  }

  function reportOutcome(outcome: BillingOutcome) {
    setIsPending(outcome === 'pending');
    switch (outcome) {
      case 'pending':
      case 'purchased':
        break;
      case 'restored':
        showToast({message: 'Your purchase is restored.'});
        break;
      case 'purchasedOverMonthly':
        showToast({
          message:
            'Lifetime is yours. Cancel Monthly so that it doesn’t renew.',
          action: {label: 'Manage', onPress: manageSubscription},
        });
        break;
      default:
        showToast({message: ERROR_MESSAGES[outcome], isError: true});
    }
  }

  return {
    isPurchasing: runningTaskName === 'purchase',
    isRestoring: runningTaskName === 'restore',
    isPending,
    startPurchase: (productId: ProductId) =>
      runTask('purchase', () =>
        dispatch(purchaseProduct(productId)).then(reportOutcome),
      ),
    startRestore: () =>
      runTask('restore', () =>
        dispatch(restorePurchases()).then(reportOutcome),
      ),
    manageSubscription,
  };
}
