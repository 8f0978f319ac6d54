import {StyleSheet} from 'react-native';
import {colors, sizes, spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.l, paddingVertical: spacing.m},
  header: {
    backgroundColor: colors.surface,
    borderRadius: sizes.noticeRadius,
    gap: spacing.xs,
    padding: spacing.l,
  },
});
