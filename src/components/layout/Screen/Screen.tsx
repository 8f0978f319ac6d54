import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../../UI/AppText';
import {IconButton} from '../../UI/IconButton';
import {Backdrop} from '../Backdrop';
import {styles} from './styles';

type Props = {
  title: string;
  headerButton?: ReactNode;
  /** Stays at the bottom, within reach of a thumb. */
  footer?: ReactNode;
  /** False when `children` is a list that scrolls by itself. */
  isScrollable?: boolean;
  children: ReactNode;
};

export function Screen({
  title,
  headerButton,
  footer,
  isScrollable = true,
  children,
}: Props) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.fill}>
      <Backdrop />
      <View
        style={[
          styles.fill,
          {paddingTop: insets.top, paddingBottom: insets.bottom},
        ]}>
        <View style={styles.header}>
          <IconButton
            label="Back"
            icon={ChevronLeft}
            onPress={() => navigation.goBack()}
          />
          <AppText
            role="heading"
            variant="title"
            isCentered
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.fill}>
            {title}
          </AppText>
          {headerButton ?? <View style={styles.headerSpacer} />}
        </View>
        {isScrollable ? (
          <ScrollView contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </View>
  );
}
