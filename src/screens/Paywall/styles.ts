import {StyleSheet} from 'react-native';
import {spacing} from '../../theme';

export const styles = StyleSheet.create({
  screen: {flex: 1},
  content: {
    flexGrow: 1,
    gap: spacing.m,
    paddingBottom: spacing.m,
    paddingHorizontal: spacing.l,
  },
});
