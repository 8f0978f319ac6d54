import {StyleSheet} from 'react-native';
import {colors, sizes, spacing} from '../../../theme';

export const styles = StyleSheet.create({
  control: {
    backgroundColor: colors.surface,
    borderRadius: sizes.pillRadius,
    flexDirection: 'row',
  },
  target: {flex: 1, padding: spacing.xs},
  segment: {
    alignItems: 'center',
    borderRadius: sizes.pillRadius,
    flexGrow: 1,
    justifyContent: 'center',
  },
  selectedSegment: {backgroundColor: colors.divider},
});
