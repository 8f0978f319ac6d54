import type {ComponentProps} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';
import {useGlowStyle} from '../../../../context/GlowContext';
import {useAppSelector} from '../../../../redux/hooks';
import {
  selectIsRunning,
  selectOutputColor,
} from '../../../../redux/selectors/playback';
import {colors} from '../../../../theme';
import {toPercent} from '../../../../utils/toPercent';
import {Glow} from '../../../UI/Glow';
import {RadialFill} from '../../../UI/RadialFill';
import {styles} from './styles';

/** Darkens the background behind the light, where its blue would turn a dim light gray. */
const BACKING_STOPS = [
  {offset: 0.5, opacity: 0.5},
  {offset: 0.66, opacity: 0},
];

type Props = {unlitStyle: ComponentProps<typeof Animated.View>['style']};

export function Light({unlitStyle}: Props) {
  const glowStyle = useGlowStyle();
  const isLit = useAppSelector(selectIsRunning);
  const colorHex = useAppSelector(selectOutputColor);
  const sizeRatio = useAppSelector(state => state.settings.sizeRatio);

  return (
    <View style={styles.reservedArea}>
      <View style={styles.maxBounds}>
        <View style={[styles.bounds, {width: `${toPercent(sizeRatio)}%`}]}>
          {isLit ? (
            <RadialFill colorHex={colors.black} stops={BACKING_STOPS} />
          ) : (
            <Animated.View
              testID="unlitDisc"
              style={[styles.unlitDisc, {borderColor: colorHex}, unlitStyle]}
            />
          )}
          <Animated.View
            testID="light"
            needsOffscreenAlphaCompositing
            renderToHardwareTextureAndroid
            style={[StyleSheet.absoluteFill, glowStyle]}>
            <Glow colorHex={colorHex} />
          </Animated.View>
        </View>
      </View>
    </View>
  );
}
