import type {LucideIcon} from 'lucide-react-native';
import {colors} from '../../../theme';
import {Touchable} from '../Touchable';
import {styles} from './styles';

type Props = {
  label: string;
  icon: LucideIcon;
  isPlain?: boolean;
  disabled?: boolean;
  onPress: () => void;
};

export function IconButton({
  label,
  icon: Icon,
  isPlain,
  disabled,
  onPress,
}: Props) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, !isPlain && styles.filled]}>
      <Icon color={colors.text} size={22} />
    </Touchable>
  );
}
