import {useState} from 'react';
import {ScrollView, View} from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import {findLightColor, LIGHT_COLORS} from '../../../domain/light/lightColors';
import {CustomColorSheet} from '../../Modals/CustomColorSheet';
import {Touchable} from '../Touchable';
import {styles} from './styles';

const SPECTRUM_COLORS = ['#FF6B5A', '#FFD166', '#8FD6A8', '#7DB8FF', '#C79BFF'];

type Props = {colorHex: string; onColorChange: (colorHex: string) => void};

export function ColorSwatches({colorHex, onColorChange}: Props) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isCustom = !findLightColor(colorHex);

  function confirmCustomColor(customColorHex: string) {
    setIsSheetOpen(false);
    onColorChange(customColorHex);
  }

  return (
    <View>
      <ScrollView
        horizontal
        role="radiogroup"
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.row}>
        {LIGHT_COLORS.map(color => (
          <Touchable
            key={color.name}
            role="radio"
            aria-label={color.name}
            aria-checked={color.colorHex === colorHex}
            onPress={() => onColorChange(color.colorHex)}
            style={[
              styles.target,
              color.colorHex === colorHex && styles.selectedTarget,
            ]}>
            <View style={[styles.swatch, {backgroundColor: color.colorHex}]} />
          </Touchable>
        ))}
        <Touchable
          role="radio"
          aria-label="Custom color"
          aria-checked={isCustom}
          onPress={() => setIsSheetOpen(true)}
          style={[styles.target, isCustom && styles.selectedTarget]}>
          <LinearGradient
            colors={SPECTRUM_COLORS}
            style={[styles.swatch, styles.spectrum]}
          />
        </Touchable>
      </ScrollView>
      {isSheetOpen && (
        <CustomColorSheet
          initialColorHex={colorHex}
          onConfirm={confirmCustomColor}
          onCancel={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
