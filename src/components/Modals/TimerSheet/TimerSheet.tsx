import {useState} from 'react';
import {View} from 'react-native';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {changeTimer} from '../../../redux/thunks/playback';
import {PillButton} from '../../UI/PillButton';
import {Sheet} from '../Sheet';
import {CustomTimerForm} from './CustomTimerForm';
import {styles} from './styles';
import {TimerSummary} from './TimerSummary';

const PRESET_MINUTES = [null, 15, 30, 45, 60, 90, 120];

type Props = {onClose: () => void};

export function TimerSheet({onClose}: Props) {
  const dispatch = useAppDispatch();
  const timerMinutes = useAppSelector(state => state.settings.timerMinutes);
  const [isEditingCustom, setIsEditingCustom] = useState(false);

  function chooseTimer(minutes: number | null) {
    dispatch(changeTimer(minutes));
    onClose();
  }

  function renderOption(
    label: string,
    isSelected: boolean,
    onPress: () => void,
  ) {
    return (
      <PillButton
        key={label}
        label={label}
        aria-selected={isSelected}
        variant={isSelected ? 'filled' : 'outline'}
        onPress={onPress}
        style={styles.option}
      />
    );
  }

  return (
    <Sheet title="Timer" onClose={onClose}>
      {isEditingCustom ? (
        <CustomTimerForm onSubmit={chooseTimer} />
      ) : (
        <>
          <TimerSummary />
          <View style={styles.options}>
            {PRESET_MINUTES.map(minutes =>
              renderOption(
                minutes === null ? 'Off' : `${minutes} min`,
                minutes === timerMinutes,
                () => chooseTimer(minutes),
              ),
            )}
            {renderOption(
              'Custom',
              !PRESET_MINUTES.includes(timerMinutes),
              () => setIsEditingCustom(true),
            )}
          </View>
        </>
      )}
    </Sheet>
  );
}
