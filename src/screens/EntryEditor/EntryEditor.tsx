import type {StackScreenProps} from '@react-navigation/stack';
import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {DateTimeField} from '../../components/Features/EntryEditor/DateTimeField';
import {DiscardGuard} from '../../components/Features/EntryEditor/DiscardGuard';
import {Screen} from '../../components/layout/Screen';
import {ListRow} from '../../components/UI/ListRow';
import {Notice} from '../../components/UI/Notice';
import {PillButton} from '../../components/UI/PillButton';
import {getTimeRange, type SleepEntry} from '../../domain/sleep/sleepEntry';
import {getDurationMs} from '../../domain/sleep/week';
import {useEntryDraft} from '../../hooks/useEntryDraft';
import {useExclusiveTask} from '../../hooks/useExclusiveTask';
import {useLogToasts} from '../../hooks/useLogToasts';
import {useTimeFormatter} from '../../hooks/useTimeFormatter';
import {useAppDispatch} from '../../redux/hooks';
import {deleteEntry, saveEntry} from '../../redux/thunks/sleepLog';
import type {RootStackParamList} from '../../types/navigation';
import {formatDuration} from '../../utils/formatDuration';
import {formatEntryError} from '../../utils/formatEntryError';
import {styles} from './styles';

const WAKE_TIME_MISSING_MESSAGE = 'Set the wake time, or turn on Still asleep.';

type Props = StackScreenProps<RootStackParamList, 'EntryEditor'>;

export function EntryEditor({navigation, route: {params}}: Props) {
  const dispatch = useAppDispatch();
  const formatTime = useTimeFormatter();
  const {showUndoToast, showUnreadableToast} = useLogToasts();
  const {runTask} = useExclusiveTask();
  const {draft, interval, isEdited, pickStart, pickEnd, toggleStillAsleep} =
    useEntryDraft(params);
  // An error shows only as long as the draft that caused it is unchanged.
  const [error, setError] = useState<{message: string; draft: typeof draft}>();
  const [isClosing, setIsClosing] = useState(false);

  // Closing waits for a render, so that `DiscardGuard` is disabled first.
  useEffect(() => {
    if (isClosing) {
      navigation.goBack();
    }
  }, [isClosing, navigation]);

  const original = params.entry;
  const isWakeTimeMissing = !draft.isStillAsleep && draft.endAt === null;
  const durationMs = getDurationMs(getTimeRange(interval));

  async function saveDraft() {
    if (isWakeTimeMissing) {
      setError({message: WAKE_TIME_MISSING_MESSAGE, draft});
      return;
    }
    const result = await dispatch(saveEntry({original, interval}));
    if (result.status === 'invalid') {
      setError({message: formatEntryError(result.error, formatTime), draft});
    } else if (result.status === 'logUnreadable') {
      showUnreadableToast();
    } else {
      setIsClosing(true);
    }
  }

  async function deleteOriginal(entry: SleepEntry) {
    const result = await dispatch(deleteEntry(entry));
    if (result.status === 'changed') {
      showUndoToast('Sleep deleted', result.change);
    }
    setIsClosing(true);
  }

  return (
    <Screen
      title={original ? 'Edit sleep' : 'Add sleep'}
      footer={
        <>
          {error?.draft === draft && <Notice isError message={error.message} />}
          <PillButton
            label="Save"
            variant="filled"
            disabled={isClosing}
            onPress={() => runTask('save', saveDraft)}
          />
          {original && (
            <PillButton
              label="Delete"
              variant="plainDanger"
              disabled={isClosing}
              onPress={() => runTask('delete', () => deleteOriginal(original))}
            />
          )}
        </>
      }>
      {params.entry && params.isWakeTimeNeeded && isWakeTimeMissing && (
        <Notice message="When did your baby wake up?" />
      )}
      <DateTimeField
        label="Fell asleep"
        instant={draft.startAt}
        onPick={pickStart}
      />
      {!draft.isStillAsleep && (
        <DateTimeField label="Woke up" instant={draft.endAt} onPick={pickEnd} />
      )}
      <View style={styles.rows}>
        <ListRow
          title="Still asleep"
          isChecked={draft.isStillAsleep}
          onPress={toggleStillAsleep}
        />
        {interval.endAt !== null && durationMs > 0 && (
          <ListRow title="Length" value={formatDuration(durationMs)} />
        )}
      </View>
      <DiscardGuard isEnabled={isEdited && !isClosing} />
    </Screen>
  );
}
