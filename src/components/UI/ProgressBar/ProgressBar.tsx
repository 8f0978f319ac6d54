import {View} from 'react-native';
import {AppText} from '../AppText';
import {styles} from './styles';

type Props = {label: string; percent: number};

export function ProgressBar({label, percent}: Props) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}>
      <AppText color="mutedText" isCentered>
        {label}
      </AppText>
      <View style={styles.track}>
        <View style={[styles.fill, {width: `${percent}%`}]} />
      </View>
    </View>
  );
}
