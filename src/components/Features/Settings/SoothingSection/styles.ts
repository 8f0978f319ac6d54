import {StyleSheet} from 'react-native';
import {colors, spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  notice: {paddingTop: spacing.s},
  sliderRow: {
    borderBottomColor: colors.divider,
    borderBottomWidth: 1,
    paddingVertical: spacing.xs,
  },
});
