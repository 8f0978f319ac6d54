import {useToast} from 'react-native-toast-notifications';
import {Notice} from '../components/UI/Notice';
import {TextButton} from '../components/UI/TextButton';
import {SECOND_MS} from '../constants/time';

const TOAST_MS = 6 * SECOND_MS;

export type ToastContent = {
  message: string;
  isError?: boolean;
  action?: {label: string; onPress: () => void};
};

/** A new toast replaces the visible one. Only one with a button covers the controls within a thumb's reach. */
export function useShowToast() {
  const toast = useToast();

  return ({message, isError, action}: ToastContent) => {
    // The button stays pressable while the toast fades out.
    let hasRunAction = false;
    function runAction() {
      if (!hasRunAction) {
        hasRunAction = true;
        toast.hideAll();
        action?.onPress();
      }
    }
    toast.hideAll();
    toast.show(
      <Notice message={message} isError={isError}>
        {action && <TextButton label={action.label} onPress={runAction} />}
      </Notice>,
      {duration: TOAST_MS, placement: action ? 'bottom' : 'top'},
    );
  };
}
