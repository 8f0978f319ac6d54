import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', gap: spacing.m},
  button: {flex: 1},
});
