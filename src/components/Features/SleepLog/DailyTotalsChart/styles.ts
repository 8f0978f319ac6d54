import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  chart: {height: 164, marginHorizontal: -spacing.l, overflow: 'hidden'},
  total: {paddingBottom: spacing.xs},
});
