import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.m,
    justifyContent: 'center',
    paddingBottom: spacing.xl,
  },
  message: {maxWidth: 240},
});
