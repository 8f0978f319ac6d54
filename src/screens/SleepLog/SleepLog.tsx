import Plus from 'lucide-react-native/icons/plus';
import {ActivityIndicator} from 'react-native';
import {EmptyLog} from '../../components/Features/SleepLog/EmptyLog';
import {WeekView} from '../../components/Features/SleepLog/WeekView';
import {StorageNotice} from '../../components/Features/Storage/StorageNotice';
import {Screen} from '../../components/layout/Screen';
import {IconButton} from '../../components/UI/IconButton';
import {PillButton} from '../../components/UI/PillButton';
import {ROUTES} from '../../constants/routes';
import {MINUTE_MS} from '../../constants/time';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useNowMs} from '../../hooks/useNowMs';
import {useSelectedDay} from '../../hooks/useSelectedDay';
import {useAppSelector} from '../../redux/hooks';
import {selectIsLoaded} from '../../redux/selectors/app';
import {selectHasEntries} from '../../redux/selectors/sleepLog';
import {colors} from '../../theme';
import {styles} from './styles';

export function SleepLog() {
  const navigation = useAppNavigation();
  const nowMs = useNowMs(MINUTE_MS);
  const isLoading = useAppSelector(
    state => state.storage.sleepLog === 'loading',
  );
  const isLoaded = useAppSelector(state => selectIsLoaded(state, 'sleepLog'));
  const hasEntries = useAppSelector(selectHasEntries);
  const {selectedDayMs, todayMs, selectDay} = useSelectedDay(nowMs);

  return (
    <Screen
      title="Sleep Log"
      headerButton={
        <IconButton
          label="Add"
          icon={Plus}
          disabled={!isLoaded}
          onPress={() =>
            navigation.navigate(ROUTES.entryEditor, {dayStartMs: selectedDayMs})
          }
        />
      }
      footer={
        hasEntries &&
        selectedDayMs !== todayMs && (
          <PillButton label="Go to today" onPress={() => selectDay(todayMs)} />
        )
      }>
      <StorageNotice />
      {isLoading && (
        <ActivityIndicator
          aria-label="Loading the sleep log"
          size="large"
          color={colors.mutedText}
          style={styles.spinner}
        />
      )}
      {isLoaded && !hasEntries && <EmptyLog />}
      {hasEntries && (
        <WeekView
          selectedDayMs={selectedDayMs}
          nowMs={nowMs}
          onSelectDay={selectDay}
        />
      )}
    </Screen>
  );
}
