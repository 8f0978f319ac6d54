import {StyleSheet} from 'react-native';
import {colors, fonts, sizes, spacing} from '../../../theme';

export const styles = StyleSheet.create({
  summary: {paddingBottom: spacing.s},
  countdown: {fontVariant: ['tabular-nums']},
  options: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.m},
  option: {flexBasis: '45%', flexGrow: 1},
  input: {
    borderColor: colors.accent,
    borderRadius: sizes.pillRadius,
    borderWidth: sizes.border,
    color: colors.text,
    fontFamily: fonts.semiBold,
    fontSize: 25,
    minHeight: sizes.pillHeight,
    textAlign: 'center',
  },
});
