import {Mutex} from 'async-mutex';
import X from 'lucide-react-native/icons/x';
import {useEffect, useRef, type ComponentRef, type ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import RBSheet from 'react-native-raw-bottom-sheet';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {gradients, spacing} from '../../../theme';
import {AppText} from '../../UI/AppText';
import {IconButton} from '../../UI/IconButton';
import {styles} from './styles';

/** iOS refuses a modal while another is open or closing, and the refused one then blocks every touch. */
const modalMutex = new Mutex();
const DISMISSAL_MS = 400;

type Props = {title: string; onClose: () => void; children: ReactNode};

/** A bottom sheet as tall as its content. It is open while it is mounted, once any earlier sheet has closed. */
export function Sheet({title, onClose, children}: Props) {
  const sheetRef = useRef<ComponentRef<typeof RBSheet>>(null);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    const lock = modalMutex.acquire();
    void lock.then(() => sheetRef.current?.open());
    return () => {
      setTimeout(
        () => void lock.then(releaseLock => releaseLock()),
        DISMISSAL_MS,
      );
    };
  }, []);

  return (
    <RBSheet
      ref={sheetRef}
      draggable
      closeOnPressBack
      openDuration={0}
      closeDuration={0}
      onClose={onClose}
      customModalProps={{
        animationType: 'fade',
        statusBarTranslucent: true,
        navigationBarTranslucent: true,
      }}
      customStyles={{
        wrapper: [styles.scrim, {paddingTop: insets.top + spacing.s}],
        container: styles.container,
        draggableIcon: styles.handle,
      }}>
      <View aria-modal onAccessibilityEscape={onClose} style={styles.body}>
        <LinearGradient {...gradients.sheet} style={StyleSheet.absoluteFill} />
        <View style={styles.header}>
          <AppText
            role="heading"
            variant="title"
            isCentered
            style={styles.title}>
            {title}
          </AppText>
          <IconButton label="Close" icon={X} isPlain onPress={onClose} />
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            {paddingBottom: insets.bottom + spacing.l},
          ]}>
          {children}
        </ScrollView>
      </View>
    </RBSheet>
  );
}
