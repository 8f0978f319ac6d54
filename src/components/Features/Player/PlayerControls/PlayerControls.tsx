import Circle from 'lucide-react-native/icons/circle';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import SunDim from 'lucide-react-native/icons/sun-dim';
import Volume2 from 'lucide-react-native/icons/volume-2';
import {
  BRIGHTNESS_RANGE,
  SIZE_RATIO_RANGE,
  TEMPO_BPM_RANGE,
  VOLUME_RANGE,
} from '../../../../domain/settings/settings';
import {useAppDispatch, useAppSelector} from '../../../../redux/hooks';
import {
  selectOutputBrightness,
  selectOutputColor,
} from '../../../../redux/selectors/playback';
import {
  setBrightness,
  setColor,
  setSizeRatio,
  setTempo,
  setVolume,
} from '../../../../redux/slices/settingsSlice';
import {ColorSwatches} from '../../../UI/ColorSwatches';
import {PercentSlider} from '../../../UI/PercentSlider';
import {SliderRow} from '../../../UI/SliderRow';
import {FollowHeartRow} from '../FollowHeartRow';
import {SoundButton} from '../SoundButton';

function ColorControl() {
  const dispatch = useAppDispatch();
  const colorHex = useAppSelector(selectOutputColor);
  return (
    <ColorSwatches
      colorHex={colorHex}
      onColorChange={value => dispatch(setColor(value))}
    />
  );
}

function TempoControl() {
  const dispatch = useAppDispatch();
  const tempoBpm = useAppSelector(state => state.settings.tempoBpm);
  return (
    <SliderRow
      label="Tempo"
      icon={HeartPulse}
      value={tempoBpm}
      valueText={`${tempoBpm} BPM`}
      range={TEMPO_BPM_RANGE}
      accessibilityStep={1}
      onValueChange={value => dispatch(setTempo(value))}
    />
  );
}

function VolumeControl() {
  const dispatch = useAppDispatch();
  const volume = useAppSelector(state => state.settings.volume);
  return (
    <PercentSlider
      label="Volume"
      icon={Volume2}
      ratio={volume}
      range={VOLUME_RANGE}
      onRatioChange={ratio => dispatch(setVolume(ratio))}
    />
  );
}

function BrightnessControl() {
  const dispatch = useAppDispatch();
  const brightness = useAppSelector(selectOutputBrightness);
  return (
    <PercentSlider
      label="Brightness"
      icon={SunDim}
      ratio={brightness}
      range={BRIGHTNESS_RANGE}
      onRatioChange={ratio => dispatch(setBrightness(ratio))}
    />
  );
}

function SizeControl() {
  const dispatch = useAppDispatch();
  const sizeRatio = useAppSelector(state => state.settings.sizeRatio);
  return (
    <PercentSlider
      label="Size"
      icon={Circle}
      ratio={sizeRatio}
      range={SIZE_RATIO_RANGE}
      onRatioChange={ratio => dispatch(setSizeRatio(ratio))}
    />
  );
}

/** Each control selects its own value, so a drag re-renders that control alone. */
export function PlayerControls() {
  return (
    <>
      <SoundButton />
      <ColorControl />
      <TempoControl />
      <FollowHeartRow />
      <VolumeControl />
      <BrightnessControl />
      <SizeControl />
    </>
  );
}
