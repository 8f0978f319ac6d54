import {AppText} from '../../UI/AppText';
import {PillButton} from '../../UI/PillButton';
import {Sheet} from '../Sheet';
import {styles} from './styles';

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
};

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
  onCancel,
}: Props) {
  return (
    <Sheet title={title} onClose={onCancel}>
      <AppText isCentered style={styles.message}>
        {message}
      </AppText>
      <PillButton
        label={confirmLabel}
        variant={isDestructive ? 'filledDanger' : 'filled'}
        onPress={onConfirm}
      />
      <PillButton label={cancelLabel} onPress={onCancel} />
    </Sheet>
  );
}
