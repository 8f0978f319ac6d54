import AudioLines from 'lucide-react-native/icons/audio-lines';
import {View} from 'react-native';
import {HEART_SOURCE_MESSAGE} from '../../../../constants/messages';
import {ROUTES} from '../../../../constants/routes';
import {SECOND_MS} from '../../../../constants/time';
import {usePlatform} from '../../../../context/PlatformContext';
import {findLightColor} from '../../../../domain/light/lightColors';
import {
  FADE_SECONDS_RANGE,
  type SoothePreset,
} from '../../../../domain/settings/settings';
import {getSound} from '../../../../domain/sound/sounds';
import {useAppNavigation} from '../../../../hooks/useAppNavigation';
import {useAppDispatch, useAppSelector} from '../../../../redux/hooks';
import {setFadeSeconds} from '../../../../redux/slices/settingsSlice';
import {changeCryDetection} from '../../../../redux/thunks/cry';
import {formatDuration} from '../../../../utils/formatDuration';
import {ListRow} from '../../../UI/ListRow';
import {Notice} from '../../../UI/Notice';
import {SectionTitle} from '../../../UI/SectionTitle';
import {SliderRow} from '../../../UI/SliderRow';
import {TextButton} from '../../../UI/TextButton';
import {styles} from './styles';

const WATCH_STATUS_TEXTS = {
  noWatch: 'No watch',
  appNotInstalled: 'App not installed',
  notReachable: 'Not reachable',
  connected: 'Connected',
};

function formatPreset({soundId, colorHex, durationSec}: SoothePreset): string {
  const colorName = findLightColor(colorHex)?.name.toLowerCase() ?? 'custom';
  return `${getSound(soundId).name}, ${colorName} light, ${formatDuration(durationSec * SECOND_MS)}`;
}

function FadeControl() {
  const dispatch = useAppDispatch();
  const fadeSeconds = useAppSelector(state => state.settings.fadeSeconds);
  return (
    <View style={styles.sliderRow}>
      <SliderRow
        label="Fade length"
        icon={AudioLines}
        value={fadeSeconds}
        valueText={`${fadeSeconds} s`}
        range={FADE_SECONDS_RANGE}
        onValueChange={value => dispatch(setFadeSeconds(value))}
      />
    </View>
  );
}

export function SoothingSection() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {device} = usePlatform().services;
  const cryDetection = useAppSelector(state => state.settings.cryDetection);
  const soothePreset = useAppSelector(state => state.settings.soothePreset);
  const isPermissionDenied = useAppSelector(
    state => state.cry.isPermissionDenied,
  );
  const watchStatus = useAppSelector(state => state.heart.watchStatus);

  return (
    <>
      <SectionTitle title="Soothing" />
      <ListRow
        title="Cry detection"
        subtitle="The microphone listens for crying only while Lullbeat is on, also in the background. Nothing is recorded. Not a baby monitor."
        isChecked={cryDetection}
        onPress={() => void dispatch(changeCryDetection(!cryDetection))}
      />
      {isPermissionDenied && (
        <View style={styles.notice}>
          <Notice
            isError
            message="Cry detection needs the microphone. Allow it in your phone’s settings, then turn it on again.">
            <TextButton
              label="Open phone settings"
              onPress={() => void device.openSettings()}
            />
          </Notice>
        </View>
      )}
      <ListRow
        title="When a cry is heard"
        subtitle={formatPreset(soothePreset)}
        hasChevron
        onPress={() => navigation.navigate(ROUTES.soothePreset)}
      />
      <FadeControl />
      <ListRow
        title="Watch"
        subtitle={HEART_SOURCE_MESSAGE}
        value={WATCH_STATUS_TEXTS[watchStatus]}
      />
    </>
  );
}
