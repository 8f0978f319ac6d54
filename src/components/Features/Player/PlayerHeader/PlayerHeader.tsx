import ChartColumn from 'lucide-react-native/icons/chart-column';
import Settings from 'lucide-react-native/icons/settings';
import {View} from 'react-native';
import {ROUTES} from '../../../../constants/routes';
import {useAppNavigation} from '../../../../hooks/useAppNavigation';
import {IconButton} from '../../../UI/IconButton';
import {ListeningChip} from '../ListeningChip';
import {styles} from './styles';

export function PlayerHeader() {
  const navigation = useAppNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        label="Sleep Log"
        icon={ChartColumn}
        onPress={() => navigation.navigate(ROUTES.sleepLog)}
      />
      <ListeningChip />
      <IconButton
        label="Settings"
        icon={Settings}
        onPress={() => navigation.navigate(ROUTES.settings)}
      />
    </View>
  );
}
