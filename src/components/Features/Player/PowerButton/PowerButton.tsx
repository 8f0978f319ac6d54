import Power from 'lucide-react-native/icons/power';
import {useIsNarrow} from '../../../../hooks/useIsNarrow';
import {useAppDispatch, useAppSelector} from '../../../../redux/hooks';
import {selectIsRunning} from '../../../../redux/selectors/playback';
import {stopPlayback} from '../../../../redux/slices/playbackSlice';
import {startPlayback} from '../../../../redux/thunks/playback';
import {colors} from '../../../../theme';
import {Touchable} from '../../../UI/Touchable';
import {styles} from './styles';

export function PowerButton() {
  const dispatch = useAppDispatch();
  const isNarrow = useIsNarrow();
  const isRunning = useAppSelector(selectIsRunning);
  return (
    <Touchable
      aria-label={isRunning ? 'Turn off' : 'Turn on'}
      onPress={() => dispatch(isRunning ? stopPlayback() : startPlayback())}
      style={[
        styles.button,
        isNarrow && styles.narrowButton,
        isRunning && styles.runningButton,
      ]}>
      <Power color={isRunning ? colors.onAccent : colors.accent} size={34} />
    </Touchable>
  );
}
