import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../../../theme';

export const styles = StyleSheet.create({
  sample: {alignSelf: 'center', height: 120, opacity: 0.7, width: 120},
  picker: {gap: spacing.s, paddingBottom: spacing.m},
  // The full spectrum is too bright for a dark room.
  slider: {borderRadius: sizes.touchTarget / 2, opacity: 0.55},
});
