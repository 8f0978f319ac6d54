import {StyleSheet} from 'react-native';
import {fonts} from '../../../theme';

export const styles = StyleSheet.create({
  display: {fontFamily: fonts.medium, fontSize: 52},
  title: {fontFamily: fonts.semiBold, fontSize: 25},
  row: {fontFamily: fonts.semiBold, fontSize: 18},
  label: {fontFamily: fonts.medium, fontSize: 15},
  body: {fontFamily: fonts.regular, fontSize: 16, lineHeight: 22},
  caption: {fontFamily: fonts.regular, fontSize: 14},
  small: {fontFamily: fonts.regular, fontSize: 12},
  centered: {textAlign: 'center'},
});
