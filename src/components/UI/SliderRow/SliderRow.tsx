import Slider from '@react-native-community/slider';
import type {LucideIcon} from 'lucide-react-native';
import {
  useWindowDimensions,
  View,
  type AccessibilityActionEvent,
} from 'react-native';
import type {Range} from '../../../domain/settings/settings';
import {colors, sizes} from '../../../theme';
import {clamp} from '../../../utils/clamp';
import {AppText} from '../AppText';
import {styles} from './styles';

/** Above this font scale the track moves under its label. */
const STACKED_FONT_SCALE = 1.15;
const LABEL_WIDTH = 84;
const VALUE_WIDTH = 52;
const ADJUST_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

type Props = {
  label: string;
  icon: LucideIcon;
  /** An integer in `range`. */
  value: number;
  valueText: string;
  range: Range;
  accessibilityStep?: number;
  onValueChange: (value: number) => void;
};

export function SliderRow({
  label,
  icon: Icon,
  value,
  valueText,
  range,
  accessibilityStep = 5,
  onValueChange,
}: Props) {
  const {fontScale} = useWindowDimensions();
  const isStacked = fontScale > STACKED_FONT_SCALE;

  function adjustValue({nativeEvent}: AccessibilityActionEvent) {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    onValueChange(
      clamp(value + direction * accessibilityStep, range.min, range.max),
    );
  }

  const slider = (
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityActions={ADJUST_ACTIONS}
      aria-label={label}
      aria-valuemin={range.min}
      aria-valuemax={range.max}
      aria-valuenow={value}
      aria-valuetext={valueText}
      onAccessibilityAction={adjustValue}
      style={!isStacked && styles.fill}>
      <Slider
        aria-hidden
        importantForAccessibility="no"
        value={value}
        step={1}
        minimumValue={range.min}
        maximumValue={range.max}
        minimumTrackTintColor={colors.text}
        maximumTrackTintColor={colors.track}
        thumbTintColor={colors.text}
        thumbSize={24}
        onValueChange={onValueChange}
        style={styles.slider}
      />
    </View>
  );

  return (
    <View>
      <View style={styles.row}>
        <Icon color={colors.mutedText} size={sizes.icon} />
        <AppText
          aria-hidden
          variant="label"
          style={isStacked ? styles.fill : {width: LABEL_WIDTH * fontScale}}>
          {label}
        </AppText>
        {!isStacked && slider}
        <AppText
          aria-hidden
          variant="caption"
          color="mutedText"
          style={[styles.value, {width: VALUE_WIDTH * fontScale}]}>
          {valueText}
        </AppText>
      </View>
      {isStacked && slider}
    </View>
  );
}
