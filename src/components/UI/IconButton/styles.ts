import {StyleSheet} from 'react-native';
import {colors, sizes} from '../../../theme';

export const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: sizes.touchTarget / 2,
    height: sizes.touchTarget,
    justifyContent: 'center',
    width: sizes.touchTarget,
  },
  filled: {backgroundColor: colors.surface},
});
