import AudioLines from 'lucide-react-native/icons/audio-lines';
import Volume2 from 'lucide-react-native/icons/volume-2';
import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {useAppSelector} from '../../../../redux/hooks';
import {selectOutputSound} from '../../../../redux/selectors/playback';
import {colors, sizes} from '../../../../theme';
import {toPercent} from '../../../../utils/toPercent';
import {AppText} from '../../../UI/AppText';
import {styles} from './styles';

const HINT_TEXT =
  'Swipe sideways to change sound\nSwipe up or down for volume\nDouble-tap to exit';
const VISIBLE_MS = {hint: 4000, sound: 1500, volume: 1500};

export type FeedbackKind = keyof typeof VISIBLE_MS;

type Props = {kind: FeedbackKind};

/** Shows briefly after it mounts. */
export function GestureFeedback({kind}: Props) {
  const sound = useAppSelector(selectOutputSound);
  const volume = useAppSelector(state => state.settings.volume);
  const [isVisible, setIsVisible] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsVisible(false), VISIBLE_MS[kind]);
    return () => clearTimeout(timeoutId);
  }, [kind]);

  if (!isVisible) {
    return null;
  }
  const Icon = kind === 'sound' ? AudioLines : Volume2;
  return (
    <View style={styles.pill}>
      {kind === 'hint' ? (
        <AppText isCentered>{HINT_TEXT}</AppText>
      ) : (
        <>
          <Icon color={colors.text} size={sizes.icon} />
          <AppText variant="row">
            {kind === 'sound' ? sound.name : `${toPercent(volume)}%`}
          </AppText>
        </>
      )}
    </View>
  );
}
