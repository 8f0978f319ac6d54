import Moon from 'lucide-react-native/icons/moon';
import {View} from 'react-native';
import {ROUTES} from '../../../../constants/routes';
import {useAppNavigation} from '../../../../hooks/useAppNavigation';
import {colors} from '../../../../theme';
import {AppText} from '../../../UI/AppText';
import {TextButton} from '../../../UI/TextButton';
import {styles} from './styles';

export function EmptyLog() {
  const navigation = useAppNavigation();
  return (
    <View style={styles.container}>
      <Moon color={colors.chart} size={56} strokeWidth={1.5} />
      <AppText isCentered style={styles.message}>
        No sleep logged yet. Tap Asleep on the player.
      </AppText>
      <TextButton
        label="Import a log"
        onPress={() => navigation.navigate(ROUTES.logTransfer)}
      />
    </View>
  );
}
