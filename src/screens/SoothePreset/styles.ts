import {StyleSheet} from 'react-native';
import {spacing} from '../../theme';

export const styles = StyleSheet.create({
  sampleArea: {
    alignItems: 'center',
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: 120,
  },
  sample: {aspectRatio: 1, flex: 1, maxHeight: 260},
  controls: {paddingVertical: spacing.m},
});
