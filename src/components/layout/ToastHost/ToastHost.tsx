import type {ReactNode} from 'react';
import {View} from 'react-native';
import {ToastProvider} from 'react-native-toast-notifications';
import {styles} from './styles';

/** Clears the buttons that are pinned to the bottom of a screen. */
const BOTTOM_OFFSET = 150;
/** Clears a screen's header. */
const TOP_OFFSET = 90;

type Props = {children: ReactNode};

function renderToast({message}: {message: ReactNode}) {
  return <View style={styles.toast}>{message}</View>;
}

export function ToastHost({children}: Props) {
  return (
    <ToastProvider
      offsetBottom={BOTTOM_OFFSET}
      offsetTop={TOP_OFFSET}
      swipeEnabled={false}
      renderToast={renderToast}>
      {children}
    </ToastProvider>
  );
}
