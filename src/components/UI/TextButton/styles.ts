import {StyleSheet} from 'react-native';
import {fonts, spacing} from '../../../theme';

export const styles = StyleSheet.create({
  button: {justifyContent: 'center', paddingHorizontal: spacing.m},
  label: {fontFamily: fonts.semiBold},
});
