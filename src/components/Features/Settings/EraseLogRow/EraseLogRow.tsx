import {useState} from 'react';
import {useShowToast} from '../../../../hooks/useShowToast';
import {useAppDispatch} from '../../../../redux/hooks';
import {eraseAllEntries} from '../../../../redux/thunks/sleepLog';
import {ConfirmSheet} from '../../../Modals/ConfirmSheet';
import {ListRow} from '../../../UI/ListRow';

export function EraseLogRow() {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);

  async function eraseLog() {
    setIsConfirming(false);
    const isErased = await dispatch(eraseAllEntries());
    showToast(
      isErased
        ? {message: 'All sleep entries are erased.'}
        : {
            message:
              'The entries couldn’t be erased yet. Lullbeat will keep trying.',
            isError: true,
          },
    );
  }

  return (
    <>
      <ListRow
        title="Erase all sleep entries"
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Erase the log?"
          message="Every sleep entry on this phone will be deleted, and this can’t be undone. Your settings are kept."
          confirmLabel="Erase all"
          isDestructive
          onConfirm={() => void eraseLog()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
