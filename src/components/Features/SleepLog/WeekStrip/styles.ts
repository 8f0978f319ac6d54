import {StyleSheet} from 'react-native';
import {colors, spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  // Seven targets need the whole width of a small phone.
  strip: {
    flexDirection: 'row',
    marginHorizontal: -spacing.l,
    paddingTop: spacing.xs,
  },
  column: {alignItems: 'center', flex: 1, minWidth: 0},
  day: {alignItems: 'center', borderRadius: 21, paddingVertical: 7, width: 42},
  selectedDay: {backgroundColor: colors.divider},
});
