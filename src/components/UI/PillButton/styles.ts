import {StyleSheet} from 'react-native';
import {colors, sizes, spacing} from '../../../theme';

export const styles = StyleSheet.create({
  pill: {
    alignItems: 'center',
    borderColor: 'transparent',
    borderRadius: sizes.pillRadius,
    borderWidth: sizes.border,
    flexDirection: 'row',
    gap: 6,
    justifyContent: 'center',
    minHeight: sizes.pillHeight,
    paddingHorizontal: spacing.xs,
  },
  label: {flexShrink: 1, fontVariant: ['tabular-nums']},
  filled: {backgroundColor: colors.accent},
  filledDanger: {backgroundColor: colors.danger},
  outline: {borderColor: colors.outline},
  plainDanger: {minHeight: sizes.touchTarget},
});
