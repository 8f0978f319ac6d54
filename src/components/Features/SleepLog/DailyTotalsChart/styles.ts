import {StyleSheet} from 'react-native';
import {colors, spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  chart: {height: 164, marginHorizontal: -spacing.l, overflow: 'hidden'},
  bar: {
    alignSelf: 'center',
    backgroundColor: colors.chart,
    borderRadius: 8,
    height: '100%',
    width: 24,
  },
  selectedBar: {backgroundColor: colors.accent},
  total: {paddingBottom: spacing.xs},
});
