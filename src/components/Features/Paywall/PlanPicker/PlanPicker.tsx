import {useState} from 'react';
import {View} from 'react-native';
import {PENDING_PURCHASE_MESSAGE} from '../../../../constants/messages';
import {ROUTES} from '../../../../constants/routes';
import {
  PRODUCT_IDS,
  type ProductId,
} from '../../../../domain/entitlement/entitlement';
import {useAppNavigation} from '../../../../hooks/useAppNavigation';
import {useBillingActions} from '../../../../hooks/useBillingActions';
import {useProducts} from '../../../../hooks/useProducts';
import {useAppDispatch} from '../../../../redux/hooks';
import {refreshEntitlement} from '../../../../redux/thunks/billing';
import {Notice} from '../../../UI/Notice';
import {PillButton} from '../../../UI/PillButton';
import {TextButton} from '../../../UI/TextButton';
import {PlanCard} from '../PlanCard';
import {styles} from './styles';

const PLAN_TEXTS = {
  lifetime: {
    name: 'Lifetime',
    caption: 'Pay once',
    buttonLabel: 'Buy Lifetime',
  },
  monthly: {
    name: 'Monthly',
    caption: 'Renews each month',
    buttonLabel: 'Subscribe Monthly',
  },
};

export function PlanPicker() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {status, getPrice, reloadProducts} = useProducts();
  const {isPending, isPurchasing, isRestoring, startPurchase, startRestore} =
    useBillingActions();
  const [selectedId, setSelectedId] = useState<ProductId>('lifetime');

  function retryStore() {
    reloadProducts();
    void dispatch(refreshEntitlement());
  }

  return (
    <>
      <View role="radiogroup" style={styles.plans}>
        {PRODUCT_IDS.map(productId => (
          <PlanCard
            key={productId}
            name={PLAN_TEXTS[productId].name}
            caption={PLAN_TEXTS[productId].caption}
            price={getPrice(productId)}
            isLoading={status === 'loading'}
            isSelected={productId === selectedId}
            onSelect={() => setSelectedId(productId)}
          />
        ))}
      </View>
      {isPending && <Notice message={PENDING_PURCHASE_MESSAGE} />}
      {status === 'unavailable' ? (
        <PillButton label="Retry" variant="filled" onPress={retryStore} />
      ) : (
        <PillButton
          label={
            isPurchasing ? 'Purchasing…' : PLAN_TEXTS[selectedId].buttonLabel
          }
          variant="filled"
          isBusy={isPurchasing}
          disabled={status === 'loading' || isRestoring}
          onPress={() => startPurchase(selectedId)}
        />
      )}
      <View style={styles.links}>
        <TextButton
          label={isRestoring ? 'Restoring…' : 'Restore'}
          color="text"
          disabled={isPurchasing}
          onPress={startRestore}
        />
        <TextButton
          label="Terms"
          color="mutedText"
          onPress={() =>
            navigation.navigate(ROUTES.legal, {documentName: 'terms'})
          }
        />
        <TextButton
          label="Privacy"
          color="mutedText"
          onPress={() =>
            navigation.navigate(ROUTES.legal, {documentName: 'privacy'})
          }
        />
      </View>
    </>
  );
}
