import {PENDING_PURCHASE_MESSAGE} from '../../../../constants/messages';
import {useBillingActions} from '../../../../hooks/useBillingActions';
import {useProducts} from '../../../../hooks/useProducts';
import {useAppSelector} from '../../../../redux/hooks';
import {ListRow} from '../../../UI/ListRow';
import {SectionTitle} from '../../../UI/SectionTitle';

type LifetimeRowProps = {
  isBusy: boolean;
  isPending: boolean;
  onPress: () => void;
};

function LifetimeRow({isBusy, isPending, onPress}: LifetimeRowProps) {
  const {getPrice} = useProducts();
  return (
    <ListRow
      title="Buy Lifetime"
      subtitle={
        isPending ? PENDING_PURCHASE_MESSAGE : 'Pay once instead of monthly'
      }
      value={getPrice('lifetime')}
      isBusy={isBusy}
      onPress={onPress}
    />
  );
}

export function PurchasesSection() {
  const isMonthly = useAppSelector(
    state => state.entitlement.product === 'monthly',
  );
  const {
    isPending,
    isPurchasing,
    isRestoring,
    manageSubscription,
    startPurchase,
    startRestore,
  } = useBillingActions();
  return (
    <>
      <SectionTitle title="Purchases" />
      {isMonthly && (
        <LifetimeRow
          isBusy={isPurchasing}
          isPending={isPending}
          onPress={() => startPurchase('lifetime')}
        />
      )}
      <ListRow
        title="Restore purchases"
        isBusy={isRestoring}
        onPress={startRestore}
      />
      <ListRow
        title="Manage subscription"
        hasChevron
        onPress={manageSubscription}
      />
    </>
  );
}
