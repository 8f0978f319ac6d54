import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState} from 'react';
import {useAppNavigation} from '../../../../hooks/useAppNavigation';
import {ConfirmSheet} from '../../../Modals/ConfirmSheet';

type Props = {isEnabled: boolean};

/** Asks before the screen closes with unsaved input. */
export function DiscardGuard({isEnabled}: Props) {
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(isEnabled, ({data}) => setBlockedAction(data.action));

  return (
    blockedAction && (
      <ConfirmSheet
        title="Discard changes?"
        message="The times you set are not saved yet."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={() => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        }}
        onCancel={() => setBlockedAction(null)}
      />
    )
  );
}
