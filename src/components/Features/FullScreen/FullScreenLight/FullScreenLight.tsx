import {StyleSheet} from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import Animated from 'react-native-reanimated';
import {useGlowStyle} from '../../../../context/GlowContext';
import {useAppSelector} from '../../../../redux/hooks';
import {selectOutputColor} from '../../../../redux/selectors/playback';
import {colors} from '../../../../theme';
import {RadialFill} from '../../../UI/RadialFill';

const VIGNETTE_STOPS = [
  {offset: 0, opacity: 0},
  {offset: 0.25, opacity: 0.06},
  {offset: 0.6, opacity: 0.26},
  {offset: 1, opacity: 0.46},
];

export function FullScreenLight() {
  const glowStyle = useGlowStyle();
  const colorHex = useAppSelector(selectOutputColor);
  return (
    <Animated.View
      testID="light"
      needsOffscreenAlphaCompositing
      renderToHardwareTextureAndroid
      style={[StyleSheet.absoluteFill, glowStyle]}>
      <LinearGradient
        colors={[colorHex, `${colorHex}E6`]}
        style={StyleSheet.absoluteFill}
      />
      <RadialFill colorHex={colors.black} stops={VIGNETTE_STOPS} radius="72%" />
    </Animated.View>
  );
}
