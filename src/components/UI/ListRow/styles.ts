import {StyleSheet} from 'react-native';
import {colors, sizes, spacing} from '../../../theme';

export const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    borderBottomColor: colors.divider,
    borderBottomWidth: 1,
    flexDirection: 'row',
    gap: spacing.m,
    minHeight: sizes.pillHeight,
    paddingVertical: spacing.m,
  },
  text: {flex: 1, gap: 1},
  value: {maxWidth: '60%', textAlign: 'right'},
});
