import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {styles} from './styles';

type Props = Omit<PressableProps, 'style'> & {style?: StyleProp<ViewStyle>};

/** The base of every control: a button role, a full-size target and feedback when pressed. */
export function Touchable({style, ...pressableProps}: Props) {
  return (
    <Pressable
      role="button"
      style={({pressed}) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}
