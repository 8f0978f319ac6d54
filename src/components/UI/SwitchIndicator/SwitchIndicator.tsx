import {View} from 'react-native';
import {styles} from './styles';

type Props = {isOn: boolean};

/** Only draws a switch. The row around it is the control, which is easier to hit. */
export function SwitchIndicator({isOn}: Props) {
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
}
