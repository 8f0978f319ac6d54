import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Moon from 'lucide-react-native/icons/moon';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {View} from 'react-native';
import {DEFAULT_SETTINGS} from '../../../../domain/settings/settings';
import {useIsNarrow} from '../../../../hooks/useIsNarrow';
import {colors, sizes} from '../../../../theme';
import {AppText} from '../../../UI/AppText';
import {Glow} from '../../../UI/Glow';
import {styles} from './styles';

const BENEFITS = [
  {Icon: HeartPulse, text: '16 sounds and a light that beats along'},
  {Icon: Moon, text: 'One-tap sleep log and a week view'},
  {Icon: ShieldCheck, text: 'No account, no ads, no tracking'},
];

export function PaywallIntro() {
  const textVariant = useIsNarrow() ? 'caption' : 'body';
  return (
    <View style={styles.intro}>
      <View style={styles.lightArea}>
        <View style={styles.light}>
          <Glow colorHex={DEFAULT_SETTINGS.colorHex} />
        </View>
      </View>
      <AppText role="heading" variant="title" isCentered style={styles.name}>
        Lullbeat
      </AppText>
      <AppText variant={textVariant} color="mutedText" isCentered>
        A heartbeat your baby can see and hear
      </AppText>
      <View style={styles.benefits}>
        {BENEFITS.map(({Icon, text}) => (
          <View key={text} style={styles.benefit}>
            <Icon color={colors.text} size={sizes.icon} />
            <AppText variant={textVariant} style={styles.benefitText}>
              {text}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}
