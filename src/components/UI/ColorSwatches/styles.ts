import {StyleSheet} from 'react-native';
import {colors, sizes, spacing} from '../../../theme';

export const styles = StyleSheet.create({
  scroller: {marginHorizontal: -spacing.l},
  row: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingHorizontal: spacing.m,
  },
  target: {
    alignItems: 'center',
    borderColor: 'transparent',
    borderRadius: sizes.touchTarget / 2,
    borderWidth: sizes.border,
    justifyContent: 'center',
  },
  selectedTarget: {borderColor: colors.text},
  swatch: {borderRadius: 17, height: 34, width: 34},
  spectrum: {overflow: 'hidden', transform: [{rotate: '-45deg'}]},
});
