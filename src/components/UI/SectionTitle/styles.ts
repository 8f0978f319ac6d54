import {StyleSheet} from 'react-native';
import {spacing} from '../../../theme';

export const styles = StyleSheet.create({
  row: {
    columnGap: spacing.m,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingBottom: spacing.s,
    paddingTop: spacing.l,
  },
});
