import {StyleSheet} from 'react-native';
import {colors, sizes, spacing} from '../../../theme';

export const styles = StyleSheet.create({
  notice: {
    alignItems: 'center',
    backgroundColor: colors.sheet,
    borderRadius: sizes.noticeRadius,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.xs,
  },
  error: {backgroundColor: colors.errorNotice},
  content: {
    alignItems: 'center',
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    gap: 10,
    maxWidth: '100%',
    padding: spacing.m,
  },
  icon: {flexShrink: 0},
  message: {flexShrink: 1},
});
