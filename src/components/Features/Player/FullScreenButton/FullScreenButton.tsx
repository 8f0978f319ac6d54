import Maximize from 'lucide-react-native/icons/maximize';
import {ROUTES} from '../../../../constants/routes';
import {useAppNavigation} from '../../../../hooks/useAppNavigation';
import {useAppDispatch, useAppSelector} from '../../../../redux/hooks';
import {selectIsRunning} from '../../../../redux/selectors/playback';
import {startPlayback} from '../../../../redux/thunks/playback';
import {IconButton} from '../../../UI/IconButton';

export function FullScreenButton() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isRunning = useAppSelector(selectIsRunning);

  function openFullScreen() {
    if (!isRunning) {
      dispatch(startPlayback());
    }
    navigation.navigate(ROUTES.fullScreen);
  }

  return (
    <IconButton label="Full screen" icon={Maximize} onPress={openFullScreen} />
  );
}
