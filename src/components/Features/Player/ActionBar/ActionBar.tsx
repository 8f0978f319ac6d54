import {View} from 'react-native';
import {PowerButton} from '../PowerButton';
import {SleepButton} from '../SleepButton';
import {SleepStatus} from '../SleepStatus';
import {TimerButton} from '../TimerButton';
import {styles} from './styles';

export function ActionBar() {
  return (
    <View>
      <View style={styles.buttons}>
        <View style={styles.pill}>
          <TimerButton />
        </View>
        <PowerButton />
        <View style={styles.pill}>
          <SleepButton />
        </View>
      </View>
      <View style={styles.status}>
        <SleepStatus />
      </View>
    </View>
  );
}
