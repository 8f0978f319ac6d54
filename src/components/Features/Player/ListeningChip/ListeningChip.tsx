import AudioLines from 'lucide-react-native/icons/audio-lines';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import {View} from 'react-native';
import {useAppSelector} from '../../../../redux/hooks';
import {selectListeningStatus} from '../../../../redux/selectors/cry';
import {colors} from '../../../../theme';
import {AppText} from '../../../UI/AppText';
import {styles} from './styles';

const CHIP_CONTENT = {
  listening: {label: 'Listening', Icon: Mic},
  soothing: {label: 'Soothing', Icon: AudioLines},
  notListening: {label: 'Not listening', Icon: MicOff},
};

export function ListeningChip() {
  const status = useAppSelector(selectListeningStatus);
  if (status === null) {
    return null;
  }
  const {label, Icon} = CHIP_CONTENT[status];
  return (
    <View accessible aria-label={`Cry detection: ${label}`} style={styles.chip}>
      <Icon color={colors.mutedText} size={14} />
      <AppText variant="caption" color="mutedText" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}
