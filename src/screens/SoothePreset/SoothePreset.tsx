import SunDim from 'lucide-react-native/icons/sun-dim';
import Timer from 'lucide-react-native/icons/timer';
import {View} from 'react-native';
import {Screen} from '../../components/layout/Screen';
import {AppText} from '../../components/UI/AppText';
import {ColorSwatches} from '../../components/UI/ColorSwatches';
import {Glow} from '../../components/UI/Glow';
import {ListRow} from '../../components/UI/ListRow';
import {PercentSlider} from '../../components/UI/PercentSlider';
import {SliderRow} from '../../components/UI/SliderRow';
import {ROUTES} from '../../constants/routes';
import {
  BRIGHTNESS_RANGE,
  SOOTHE_SECONDS_RANGE,
} from '../../domain/settings/settings';
import {getSound} from '../../domain/sound/sounds';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {updateSoothePreset} from '../../redux/slices/settingsSlice';
import {styles} from './styles';

const MINUTES_RANGE = {
  min: SOOTHE_SECONDS_RANGE.min / 60,
  max: SOOTHE_SECONDS_RANGE.max / 60,
};

export function SoothePreset() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {soundId, colorHex, brightness, durationSec} = useAppSelector(
    state => state.settings.soothePreset,
  );
  const minutes = durationSec / 60;

  return (
    <Screen title="Cry response">
      <View style={styles.sampleArea}>
        <View style={[styles.sample, {opacity: brightness}]}>
          <Glow colorHex={colorHex} />
        </View>
      </View>
      <AppText color="mutedText" isCentered>
        When it hears a cry, Lullbeat switches to this, then goes back. The
        volume stays the same.
      </AppText>
      <ListRow
        title="Sound"
        value={getSound(soundId).name}
        hasChevron
        onPress={() =>
          navigation.navigate(ROUTES.sounds, {isForSoothePreset: true})
        }
      />
      <View style={styles.controls}>
        <ColorSwatches
          colorHex={colorHex}
          onColorChange={value =>
            dispatch(updateSoothePreset({colorHex: value}))
          }
        />
        <PercentSlider
          label="Brightness"
          icon={SunDim}
          ratio={brightness}
          range={BRIGHTNESS_RANGE}
          onRatioChange={ratio =>
            dispatch(updateSoothePreset({brightness: ratio}))
          }
        />
        <SliderRow
          label="Length"
          icon={Timer}
          value={minutes}
          valueText={`${minutes} min`}
          range={MINUTES_RANGE}
          accessibilityStep={1}
          onValueChange={value =>
            dispatch(updateSoothePreset({durationSec: value * 60}))
          }
        />
      </View>
      <AppText variant="caption" color="mutedText" isCentered>
        It can miss a cry or react to other sounds. It is not a baby monitor.
      </AppText>
    </Screen>
  );
}
