import {StyleSheet} from 'react-native';
import {colors, sizes, spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  row: {
    backgroundColor: colors.surface,
    borderRadius: sizes.noticeRadius,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginTop: spacing.m,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.m,
  },
  figure: {alignItems: 'center', flexGrow: 1, gap: 2},
});
