import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../../../theme';

export const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.s,
    minHeight: sizes.touchTarget,
  },
  fill: {flex: 1},
  slider: {height: sizes.touchTarget},
  value: {fontVariant: ['tabular-nums'], textAlign: 'right'},
});
