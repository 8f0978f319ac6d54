import {StyleSheet} from 'react-native';
import {colors, sizes} from '../../../../theme';

export const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    backgroundColor: colors.accentSurface,
    borderColor: colors.accent,
    borderRadius: 42,
    borderWidth: sizes.border,
    height: 84,
    justifyContent: 'center',
    width: 84,
  },
  narrowButton: {height: 64, width: 64},
  runningButton: {backgroundColor: colors.accent},
});
