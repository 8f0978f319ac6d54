import {useId} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Defs, RadialGradient, Rect, Stop} from 'react-native-svg';

type Props = {
  colorHex: string;
  stops: {offset: number; opacity: number}[];
  /** As a share of the parent's width and height. */
  radius?: `${number}%`;
};

/** Fills its parent with one color whose opacity changes outward from the center. */
export function RadialFill({colorHex, stops, radius = '50%'}: Props) {
  const gradientId = useId();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 100 100"
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id={gradientId} r={radius}>
          {stops.map(({offset, opacity}) => (
            <Stop
              key={offset}
              offset={offset}
              stopColor={colorHex}
              stopOpacity={opacity}
            />
          ))}
        </RadialGradient>
      </Defs>
      <Rect width={100} height={100} fill={`url(#${gradientId})`} />
    </Svg>
  );
}
