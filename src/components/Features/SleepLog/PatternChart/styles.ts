import {StyleSheet} from 'react-native';
import {colors, spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  chart: {gap: 4, height: 164, paddingTop: spacing.xl},
  grid: {
    bottom: spacing.s,
    flexDirection: 'row',
    left: spacing.xl,
    position: 'absolute',
    right: 0,
    top: spacing.m,
  },
  gridColumn: {
    borderLeftColor: colors.divider,
    borderLeftWidth: 1,
    flex: 1,
    paddingLeft: spacing.xs,
  },
  row: {alignItems: 'center', flexDirection: 'row', height: 14},
  dayName: {width: spacing.xl},
  track: {
    alignSelf: 'stretch',
    backgroundColor: colors.surface,
    borderRadius: 4,
    flex: 1,
    overflow: 'hidden',
  },
  segment: {
    backgroundColor: colors.chart,
    borderRadius: 3,
    height: '100%',
    minWidth: 2,
    position: 'absolute',
  },
  selectedSegment: {backgroundColor: colors.accent},
});
