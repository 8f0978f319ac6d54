import Svg, {Circle} from 'react-native-svg';
import {colors} from '../../../theme';
import {styles} from './styles';

const STAR_COUNT = 28;

/** The fractional parts of multiples of an irrational number scatter evenly, and are the same on every launch. */
const STARS = Array.from({length: STAR_COUNT}, (_, index) => ({
  cx: `${(((index + 1) ** 2 * Math.SQRT2) % 1) * 100}%`,
  cy: `${(((index + 1) * Math.E) % 1) * 100}%`,
  r: 0.6 + (index % 3) * 0.3,
  opacity: 0.15 + (index % 4) * 0.12,
}));

export function StarField() {
  return (
    <Svg width="100%" height="42%" style={styles.field}>
      {STARS.map(star => (
        <Circle key={star.cy} fill={colors.text} {...star} />
      ))}
    </Svg>
  );
}
