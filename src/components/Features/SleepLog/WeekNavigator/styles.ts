import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row'},
  week: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: spacing.xs,
    justifyContent: 'center',
  },
  weekText: {flexShrink: 1},
});
