import {StyleSheet} from 'react-native';
import {colors, sizes, spacing} from '../../../theme';

export const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    borderColor: colors.track,
    borderRadius: sizes.noticeRadius + 1,
    borderWidth: 1,
    marginHorizontal: spacing.m,
  },
});
