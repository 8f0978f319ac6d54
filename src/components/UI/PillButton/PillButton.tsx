import type {LucideIcon} from 'lucide-react-native';
import type {ComponentProps, ReactNode} from 'react';
import {ActivityIndicator} from 'react-native';
import {colors, sizes} from '../../../theme';
import {AppText} from '../AppText';
import {Touchable} from '../Touchable';
import {styles} from './styles';

const CONTENT_COLORS = {
  filled: 'onAccent',
  outline: 'text',
  plainDanger: 'danger',
  filledDanger: 'onAccent',
} as const;

type Props = Omit<ComponentProps<typeof Touchable>, 'children'> & {
  label: ReactNode;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: LucideIcon;
  isBusy?: boolean;
};

export function PillButton({
  label,
  variant = 'outline',
  icon: Icon,
  isBusy,
  style,
  ...touchableProps
}: Props) {
  const contentColor = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      style={[styles.pill, styles[variant], style]}
      {...touchableProps}>
      {isBusy && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {Icon && <Icon color={colors[contentColor]} size={sizes.icon} />}
      <AppText
        variant="row"
        color={contentColor}
        isCentered
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}
