import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row', gap: spacing.s},
  text: {
    alignItems: 'baseline',
    columnGap: spacing.s,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  reading: {fontVariant: ['tabular-nums'], width: '100%'},
});
