import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import {useEffect, type ReactNode} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {colors, sizes} from '../../../theme';
import {AppText} from '../AppText';
import {styles} from './styles';

type Props = {
  message: string;
  isError?: boolean;
  /** Buttons that answer the notice. */
  children?: ReactNode;
};

export function Notice({message, isError, children}: Props) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  const Icon = isError ? CircleAlert : Info;
  const color = isError ? 'danger' : 'text';
  return (
    <View style={[styles.notice, isError && styles.error]}>
      <View style={styles.content}>
        <Icon color={colors[color]} size={sizes.icon} style={styles.icon} />
        <AppText color={color} style={styles.message}>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}
