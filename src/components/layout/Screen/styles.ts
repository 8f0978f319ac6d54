import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../../../theme';

export const styles = StyleSheet.create({
  fill: {flex: 1},
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.l,
    paddingTop: spacing.s,
  },
  headerSpacer: {width: sizes.touchTarget},
  content: {
    flexGrow: 1,
    paddingBottom: spacing.l,
    paddingHorizontal: spacing.l,
  },
  footer: {
    gap: spacing.s,
    paddingBottom: spacing.m,
    paddingHorizontal: spacing.l,
    paddingTop: spacing.s,
  },
});
