import type {ComponentProps} from 'react';
import {AppText} from '../AppText';
import {Touchable} from '../Touchable';
import {styles} from './styles';

type Props = {
  label: string;
  color?: ComponentProps<typeof AppText>['color'];
  disabled?: boolean;
  onPress: () => void;
};

export function TextButton({
  label,
  color = 'accent',
  disabled,
  onPress,
}: Props) {
  return (
    <Touchable disabled={disabled} onPress={onPress} style={styles.button}>
      <AppText color={color} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}
