import {LOG_UNREADABLE_MESSAGE} from '../../../../constants/messages';
import {useAppDispatch, useAppSelector} from '../../../../redux/hooks';
import {
  loadOrDiscardSlice,
  retryStorage,
} from '../../../../redux/thunks/storage';
import {drainCommands} from '../../../../redux/thunks/surfaceCommands';
import {Notice} from '../../../UI/Notice';
import {TextButton} from '../../../UI/TextButton';

const MESSAGES = {
  sleepLog: {
    readFailed: LOG_UNREADABLE_MESSAGE,
    writeFailed: 'The sleep log isn’t saved yet. Your phone may be full.',
  },
  settings: {
    readFailed: 'Your settings couldn’t be read.',
    writeFailed: 'Your settings aren’t saved yet. Your phone may be full.',
  },
};

/** Shows one storage failure. The log's comes first, since it matters more. */
export function StorageNotice() {
  const dispatch = useAppDispatch();
  const statuses = useAppSelector(state => state.storage);

  for (const key of ['sleepLog', 'settings'] as const) {
    const status = statuses[key];
    if (status === 'readFailed' || status === 'writeFailed') {
      const canReset = key === 'settings' && status === 'readFailed';
      return (
        <Notice isError message={MESSAGES[key][status]}>
          {canReset && (
            <TextButton
              label="Reset"
              onPress={() => void dispatch(loadOrDiscardSlice(key))}
            />
          )}
          <TextButton
            label="Retry"
            onPress={() =>
              void dispatch(retryStorage(key)).then(() =>
                dispatch(drainCommands()),
              )
            }
          />
        </Notice>
      );
    }
  }
  return null;
}
