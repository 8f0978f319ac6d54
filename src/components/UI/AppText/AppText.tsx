import {Text, type TextProps} from 'react-native';
import {colors} from '../../../theme';
import {styles} from './styles';

const MAX_FONT_SCALE = 2;

type Props = TextProps & {
  variant?:
    'display' | 'title' | 'row' | 'label' | 'body' | 'caption' | 'small';
  color?: keyof typeof colors;
  isCentered?: boolean;
};

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...textProps
}: Props) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles[variant],
        {color: colors[color]},
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}
