import {StyleSheet} from 'react-native';
import {colors, spacing} from '../../theme';

export const styles = StyleSheet.create({
  screen: {backgroundColor: colors.black, flex: 1},
  lightArea: {flexGrow: 1, justifyContent: 'center'},
  lightOverlay: {
    alignItems: 'flex-end',
    bottom: spacing.xs,
    justifyContent: 'space-between',
    left: spacing.l,
    paddingTop: spacing.s,
    position: 'absolute',
    right: spacing.l,
  },
  controls: {flexShrink: 1},
  scrollContent: {paddingHorizontal: spacing.l},
  footer: {paddingHorizontal: spacing.l, paddingTop: spacing.s},
});
