import {StyleSheet} from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import {gradients} from '../../../theme';
import {StarField} from '../../UI/StarField';

type Props = {hasStars?: boolean};

export function Backdrop({hasStars}: Props) {
  return (
    <>
      <LinearGradient {...gradients.screen} style={StyleSheet.absoluteFill} />
      {hasStars && <StarField />}
    </>
  );
}
