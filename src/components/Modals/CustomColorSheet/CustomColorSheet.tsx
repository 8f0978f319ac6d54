import {useState} from 'react';
import {View} from 'react-native';
import ColorPicker, {
  HueSlider,
  SaturationSlider,
} from 'reanimated-color-picker';
import {colors, sizes} from '../../../theme';
import {AppText} from '../../UI/AppText';
import {Glow} from '../../UI/Glow';
import {PillButton} from '../../UI/PillButton';
import {Sheet} from '../Sheet';
import {styles} from './styles';

type Props = {
  initialColorHex: string;
  onConfirm: (colorHex: string) => void;
  onCancel: () => void;
};

export function CustomColorSheet({
  initialColorHex,
  onConfirm,
  onCancel,
}: Props) {
  const [colorHex, setColorHex] = useState(initialColorHex);
  return (
    <Sheet title="Custom color" onClose={onCancel}>
      <View style={styles.sample}>
        <Glow colorHex={colorHex} />
      </View>
      <ColorPicker
        value={initialColorHex}
        boundedThumb
        sliderThickness={sizes.touchTarget}
        thumbSize={sizes.touchTarget}
        thumbShape="hollow"
        thumbColor={colors.background}
        onChangeJS={({hex}) => setColorHex(hex.toUpperCase())}
        style={styles.picker}>
        <AppText variant="label">Color</AppText>
        <HueSlider accessibilityLabel="Color" style={styles.slider} />
        <AppText variant="label">Strength</AppText>
        <SaturationSlider accessibilityLabel="Strength" style={styles.slider} />
      </ColorPicker>
      <PillButton
        label="Use this color"
        variant="filled"
        onPress={() => onConfirm(colorHex)}
      />
    </Sheet>
  );
}
