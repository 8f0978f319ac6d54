import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {ROUTES} from '../../../../constants/routes';
import {useAppNavigation} from '../../../../hooks/useAppNavigation';
import {useAppSelector} from '../../../../redux/hooks';
import {selectOutputSound} from '../../../../redux/selectors/playback';
import {colors, sizes} from '../../../../theme';
import {AppText} from '../../../UI/AppText';
import {Touchable} from '../../../UI/Touchable';
import {styles} from './styles';

export function SoundButton() {
  const navigation = useAppNavigation();
  const sound = useAppSelector(selectOutputSound);
  return (
    <Touchable
      aria-label={`Sound: ${sound.name}`}
      onPress={() => navigation.navigate(ROUTES.sounds)}
      style={styles.button}>
      <AppText variant="title" style={styles.name}>
        {sound.name}
      </AppText>
      <ChevronRight color={colors.mutedText} size={sizes.icon} />
    </Touchable>
  );
}
