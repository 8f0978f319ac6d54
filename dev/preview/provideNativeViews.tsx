import {View, type ViewProps, type ViewStyle} from 'react-native';

type Props = ViewProps & {colors: number[]; locations: number[] | null};

/** Converts a 32-bit ARGB integer to `#RRGGBBAA`. */
function toCssColor(argb: number): string {
  const digits = argb.toString(16).padStart(8, '0');
  return `#${digits.slice(2)}${digits.slice(0, 2)}`;
}

/** The app's gradients all run from top to bottom. */
function GradientView({colors, locations, style, children}: Props) {
  const stops = colors.map(
    (color, index) =>
      `${toCssColor(color)} ${100 * (locations?.[index] ?? index / (colors.length - 1))}%`,
  );
  const gradientStyle = {
    backgroundImage: `linear-gradient(${stops.join()})`,
  } as ViewStyle;
  return <View style={[style, gradientStyle]}>{children}</View>;
}

// react-native-web has no native views, and the gradient library asks for one when it is imported.
// eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would give a read-only copy
Object.assign(require('react-native') as object, {
  requireNativeComponent(viewName: string) {
    if (viewName !== 'BVLinearGradient') {
      throw new Error(`The preview has no stand-in for viewName ${viewName}`);
    }
    return GradientView;
  },
});
