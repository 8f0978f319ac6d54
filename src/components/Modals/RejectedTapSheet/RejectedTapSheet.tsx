import {ROUTES} from '../../../constants/routes';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useTimeFormatter} from '../../../hooks/useTimeFormatter';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {selectRejectedTapEntry} from '../../../redux/selectors/sleepLog';
import {setRejectedTap} from '../../../redux/slices/sleepLogSlice';
import {formatDate} from '../../../utils/formatDate';
import {ConfirmSheet} from '../ConfirmSheet';

/** Asks about an Asleep or Awake that could not be logged. */
export function RejectedTapSheet() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const formatTime = useTimeFormatter();
  const rejectedTap = useAppSelector(state => state.sleepLog.rejectedTap);
  const entry = useAppSelector(selectRejectedTapEntry);
  if (!rejectedTap || !entry) {
    return null;
  }

  const formatInstant = (instant: string) =>
    `${formatDate(instant)} at ${formatTime(instant)}`;
  const tapText = formatInstant(rejectedTap.tappedAt);
  const startText = formatInstant(entry.startAt);
  const isAsleepTap = rejectedTap.type === 'logAsleep';
  const message =
    isAsleepTap && rejectedTap.tappedAt >= entry.startAt
      ? `You tapped Asleep on ${tapText}, but the sleep from ${startText} had not ended. End that sleep first.`
      : `You tapped ${isAsleepTap ? 'Asleep' : 'Awake'} on ${tapText}, which doesn’t fit the sleep from ${startText}.`;
  const dismissSheet = () => dispatch(setRejectedTap(null));

  return (
    <ConfirmSheet
      title="When did your baby wake up?"
      message={message}
      confirmLabel="Set wake time"
      cancelLabel="Leave as it is"
      onConfirm={() => {
        dismissSheet();
        navigation.navigate(ROUTES.entryEditor, {
          entry,
          isWakeTimeNeeded: true,
        });
      }}
      onCancel={dismissSheet}
    />
  );
}
