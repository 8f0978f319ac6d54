import {LOG_UNREADABLE_MESSAGE} from '../constants/messages';
import type {EntryChange} from '../domain/sleep/partitions';
import {useAppDispatch} from '../redux/hooks';
import {undoChange} from '../redux/thunks/sleepLog';
import {useShowToast} from './useShowToast';

export function useLogToasts() {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();

  async function undoLogChange(change: EntryChange) {
    const result = await dispatch(undoChange(change));
    if (result.status !== 'changed') {
      showToast({
        message: 'That can’t be undone, because the log has changed since.',
        isError: true,
      });
    }
  }

  return {
    showUndoToast: (message: string, change: EntryChange) =>
      showToast({
        message,
        action: {label: 'Undo', onPress: () => void undoLogChange(change)},
      }),
    showUnreadableToast: () =>
      showToast({
        message: `${LOG_UNREADABLE_MESSAGE} This change was not made.`,
        isError: true,
      }),
  };
}
