import {StyleSheet} from 'react-native';
import {sizes} from '../../../theme';

export const styles = StyleSheet.create({
  target: {minHeight: sizes.touchTarget, minWidth: sizes.touchTarget},
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.4},
});
