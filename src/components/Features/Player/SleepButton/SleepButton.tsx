import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import {ROUTES} from '../../../../constants/routes';
import type {RejectedTap} from '../../../../domain/sleep/sleepLog';
import {useAppNavigation} from '../../../../hooks/useAppNavigation';
import {useIsNarrow} from '../../../../hooks/useIsNarrow';
import {useLogToasts} from '../../../../hooks/useLogToasts';
import {useTimeFormatter} from '../../../../hooks/useTimeFormatter';
import {useAppDispatch, useAppSelector} from '../../../../redux/hooks';
import {selectIsAsleep} from '../../../../redux/selectors/sleepLog';
import {setRejectedTap} from '../../../../redux/slices/sleepLogSlice';
import {logSleepTap} from '../../../../redux/thunks/sleepLog';
import {PillButton} from '../../../UI/PillButton';

export function SleepButton() {
  const isNarrow = useIsNarrow();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const formatTime = useTimeFormatter();
  const {showUndoToast, showUnreadableToast} = useLogToasts();
  const isAsleep = useAppSelector(selectIsAsleep);
  const label = isAsleep ? 'Awake' : 'Asleep';
  const icon = isAsleep ? Sun : Moon;

  function askForWakeTime(rejectedTap: RejectedTap) {
    if (rejectedTap.type === 'logAwake') {
      navigation.navigate(ROUTES.entryEditor, {
        entry: rejectedTap.entry,
        isWakeTimeNeeded: true,
      });
    } else {
      dispatch(setRejectedTap(rejectedTap));
    }
  }

  async function logTap() {
    const tappedAtMs = Date.now();
    const result = await dispatch(
      logSleepTap(isAsleep ? 'logAwake' : 'logAsleep'),
    );
    if (result.status === 'changed') {
      showUndoToast(
        `${isAsleep ? 'Woke up' : 'Fell asleep'} at ${formatTime(tappedAtMs)}`,
        result.change,
      );
    } else if (result.status === 'rejected') {
      askForWakeTime(result.rejectedTap);
    } else if (result.status === 'logUnreadable') {
      showUnreadableToast();
    }
  }

  return (
    <PillButton
      label={label}
      icon={isNarrow ? undefined : icon}
      onPress={() => void logTap()}
    />
  );
}
