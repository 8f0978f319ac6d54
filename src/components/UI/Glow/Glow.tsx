import {StyleSheet, View} from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import {RadialFill} from '../RadialFill';
import {styles} from './styles';

const HALO_STOPS = [
  {offset: 0.5, opacity: 0.96},
  {offset: 0.56, opacity: 0.86},
  {offset: 0.62, opacity: 0.68},
  {offset: 0.69, opacity: 0.34},
  {offset: 0.78, opacity: 0.16},
  {offset: 0.9, opacity: 0.06},
  {offset: 1, opacity: 0},
];

type Props = {colorHex: string};

/** The round light at full brightness. It fills a square parent, halo included. */
export function Glow({colorHex}: Props) {
  return (
    <View style={StyleSheet.absoluteFill}>
      <RadialFill colorHex={colorHex} stops={HALO_STOPS} />
      <LinearGradient
        colors={[`${colorHex}66`, `${colorHex}00`]}
        style={styles.body}
      />
    </View>
  );
}
