import {StyleSheet} from 'react-native';
import {colors, sizes, spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderRadius: sizes.pillRadius,
    flexDirection: 'row',
    flexShrink: 1,
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.s,
  },
  label: {flexShrink: 1},
});
