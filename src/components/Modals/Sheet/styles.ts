import {StyleSheet} from 'react-native';
import {colors, sizes, spacing} from '../../../theme';

export const styles = StyleSheet.create({
  scrim: {backgroundColor: colors.scrim},
  container: {
    backgroundColor: colors.sheet,
    borderTopLeftRadius: sizes.sheetRadius,
    borderTopRightRadius: sizes.sheetRadius,
    flexShrink: 1,
    height: 'auto',
  },
  handle: {
    backgroundColor: colors.outline,
    marginBottom: spacing.xs,
    marginTop: spacing.m,
    width: 44,
  },
  body: {flexShrink: 1},
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingLeft: spacing.m + sizes.touchTarget,
    paddingRight: spacing.m,
  },
  title: {flex: 1, paddingVertical: spacing.s},
  content: {gap: spacing.m, paddingHorizontal: spacing.l},
});
