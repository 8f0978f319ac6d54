import {LOG_UNREADABLE_MESSAGE} from '../../../../constants/messages';
import {useExclusiveTask} from '../../../../hooks/useExclusiveTask';
import {useShowToast} from '../../../../hooks/useShowToast';
import {useAppDispatch} from '../../../../redux/hooks';
import {exportLog} from '../../../../redux/thunks/logTransfer';
import {ListRow} from '../../../UI/ListRow';

const ERROR_MESSAGES = {
  empty: 'There is no sleep to export yet.',
  logUnreadable: LOG_UNREADABLE_MESSAGE,
  shareFailed: 'The file couldn’t be shared. Please try again.',
};

export function ExportRow() {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const {runningTaskName, runTask} = useExclusiveTask<'export'>();

  async function shareLog() {
    const outcome = await dispatch(exportLog());
    if (outcome !== 'shared') {
      showToast({message: ERROR_MESSAGES[outcome], isError: true});
    }
  }

  return (
    <ListRow
      title="Export as CSV"
      subtitle="Keep a copy, move to a new phone or bring it to a check-up."
      isBusy={runningTaskName === 'export'}
      hasChevron
      onPress={() => runTask('export', shareLog)}
    />
  );
}
