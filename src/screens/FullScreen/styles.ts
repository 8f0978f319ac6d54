import {StyleSheet} from 'react-native';
import {colors, spacing} from '../../theme';

export const styles = StyleSheet.create({
  screen: {
    alignItems: 'center',
    backgroundColor: colors.black,
    flex: 1,
    justifyContent: 'flex-end',
    paddingBottom: 96,
    paddingHorizontal: spacing.m,
  },
});
