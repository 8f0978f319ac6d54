import {View} from 'react-native';
import {AppText} from '../AppText';
import {styles} from './styles';

type Props = {title: string; detail?: string};

export function SectionTitle({title, detail}: Props) {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="label" color="mutedText">
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="label" color="mutedText">
          {detail}
        </AppText>
      )}
    </View>
  );
}
