import {StyleSheet} from 'react-native';
import {colors, sizes} from '../../../../theme';

export const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    borderColor: colors.track,
    borderRadius: sizes.sheetRadius,
    borderWidth: sizes.border,
    flex: 1,
    paddingHorizontal: 2,
    paddingVertical: 18,
  },
  selectedCard: {
    backgroundColor: colors.accentSurface,
    borderColor: colors.accent,
  },
  price: {justifyContent: 'center', minHeight: 38},
});
