import {StyleSheet} from 'react-native';
import {colors, spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    borderBottomColor: colors.divider,
    borderBottomWidth: 1,
    flexDirection: 'row',
    gap: spacing.m,
  },
  choice: {flex: 1, gap: 1, paddingVertical: spacing.m},
  title: {alignItems: 'center', flexDirection: 'row', gap: 6},
});
