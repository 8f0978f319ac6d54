import {View} from 'react-native';
import {MINUTE_MS} from '../../../constants/time';
import {useTimeFormatter} from '../../../hooks/useTimeFormatter';
import {useAppSelector} from '../../../redux/hooks';
import {
  selectStatus,
  selectTimerEndsAtMs,
} from '../../../redux/selectors/playback';
import {formatCountdown} from '../../../utils/formatDuration';
import {Countdown} from '../../Features/Player/Countdown';
import {AppText} from '../../UI/AppText';
import {styles} from './styles';

export function TimerSummary() {
  const formatTime = useTimeFormatter();
  const status = useAppSelector(selectStatus);
  const timerEndsAtMs = useAppSelector(selectTimerEndsAtMs);
  const timerMinutes = useAppSelector(state => state.settings.timerMinutes);

  function getContent() {
    if (timerEndsAtMs !== null) {
      return {
        value: <Countdown endsAtMs={timerEndsAtMs} />,
        caption: `Fades out at ${formatTime(timerEndsAtMs)}`,
      };
    }
    if (status === 'fading') {
      return {
        value: formatCountdown(0),
        caption: 'Fading out. Choose a time to keep going.',
      };
    }
    if (timerMinutes === null) {
      return {value: 'Off', caption: 'Plays until you turn it off'};
    }
    return {
      value: formatCountdown(timerMinutes * MINUTE_MS),
      caption: 'Starts when you turn Lullbeat on',
    };
  }

  const {value, caption} = getContent();
  return (
    <View accessible style={styles.summary}>
      <AppText
        variant="display"
        isCentered
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.countdown}>
        {value}
      </AppText>
      <AppText variant="caption" color="mutedText" isCentered>
        {caption}
      </AppText>
    </View>
  );
}
