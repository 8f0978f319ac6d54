import Timer from 'lucide-react-native/icons/timer';
import {useState} from 'react';
import {useIsNarrow} from '../../../../hooks/useIsNarrow';
import {useTimeFormatter} from '../../../../hooks/useTimeFormatter';
import {useAppSelector} from '../../../../redux/hooks';
import {
  selectStatus,
  selectTimerEndsAtMs,
} from '../../../../redux/selectors/playback';
import {TimerSheet} from '../../../Modals/TimerSheet';
import {PillButton} from '../../../UI/PillButton';
import {Countdown} from '../Countdown';

export function TimerButton() {
  const isNarrow = useIsNarrow();
  const formatTime = useTimeFormatter();
  const isFading = useAppSelector(state => selectStatus(state) === 'fading');
  const timerEndsAtMs = useAppSelector(selectTimerEndsAtMs);
  const timerMinutes = useAppSelector(state => state.settings.timerMinutes);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function getContent() {
    if (timerEndsAtMs !== null) {
      return {
        label: <Countdown endsAtMs={timerEndsAtMs} />,
        spokenValue: `fades out at ${formatTime(timerEndsAtMs)}`,
      };
    }
    if (isFading) {
      return {label: 'Fading', spokenValue: 'fading out'};
    }
    return timerMinutes === null
      ? {label: 'Timer', spokenValue: 'off'}
      : {label: `${timerMinutes} min`, spokenValue: `${timerMinutes} min`};
  }

  const {label, spokenValue} = getContent();
  return (
    <>
      <PillButton
        label={label}
        aria-label={`Timer, ${spokenValue}`}
        icon={isNarrow ? undefined : Timer}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <TimerSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
