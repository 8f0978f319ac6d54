import {StyleSheet} from 'react-native';
import {colors, spacing} from '../../../theme';

export const styles = StyleSheet.create({
  container: {gap: spacing.m, paddingVertical: spacing.xl},
  track: {backgroundColor: colors.track, borderRadius: 3, overflow: 'hidden'},
  fill: {backgroundColor: colors.accent, height: 6},
});
