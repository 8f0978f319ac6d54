import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {LapsedAccessControls} from '../../components/Features/Paywall/LapsedAccessControls';
import {PaywallIntro} from '../../components/Features/Paywall/PaywallIntro';
import {PlanPicker} from '../../components/Features/Paywall/PlanPicker';
import {StorageNotice} from '../../components/Features/Storage/StorageNotice';
import {Backdrop} from '../../components/layout/Backdrop';
import {AppText} from '../../components/UI/AppText';
import {MEDICAL_NOTICE} from '../../constants/messages';
import {styles} from './styles';

export function Paywall() {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <Backdrop hasStars />
      <ScrollView
        alwaysBounceVertical={false}
        style={{marginTop: insets.top, marginBottom: insets.bottom}}
        contentContainerStyle={styles.content}>
        <PaywallIntro />
        <StorageNotice />
        <LapsedAccessControls />
        <PlanPicker />
        <AppText variant="small" color="mutedText" isCentered>
          Monthly renews automatically until you cancel in your store account,
          at least 24 hours before it renews.
        </AppText>
        <AppText variant="small" color="mutedText" isCentered>
          {MEDICAL_NOTICE}
        </AppText>
      </ScrollView>
    </View>
  );
}
