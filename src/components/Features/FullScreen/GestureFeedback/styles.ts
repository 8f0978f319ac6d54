import {StyleSheet} from 'react-native';
import {colors, spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  pill: {
    alignItems: 'center',
    backgroundColor: colors.scrim,
    borderRadius: 24,
    flexDirection: 'row',
    gap: spacing.s,
    paddingHorizontal: spacing.l,
    paddingVertical: spacing.m,
    pointerEvents: 'none',
  },
});
