import {LOG_UNREADABLE_MESSAGE} from '../../../../constants/messages';
import {useAppDispatch, useAppSelector} from '../../../../redux/hooks';
import {selectStorageFailure} from '../../../../redux/selectors/storage';
import {
  loadOrDiscardSlice,
  retryStorage,
} from '../../../../redux/thunks/storage';
import {drainCommands} from '../../../../redux/thunks/commandQueue';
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

export function StorageNotice() {
  const dispatch = useAppDispatch();
  const failure = useAppSelector(selectStorageFailure);
  if (!failure) {
    return null;
  }
  const {key, status} = failure;

  async function retryOperation() {
    await dispatch(retryStorage(key));
    await dispatch(drainCommands());
  }

  return (
    <Notice isError message={MESSAGES[key][status]}>
      {key === 'settings' && status === 'readFailed' && (
        <TextButton
          label="Reset"
          onPress={() => void dispatch(loadOrDiscardSlice(key))}
        />
      )}
      <TextButton label="Retry" onPress={() => void retryOperation()} />
    </Notice>
  );
}
