import type {LucideIcon} from 'lucide-react-native';
import type {Range} from '../../../domain/settings/settings';
import {toPercent} from '../../../utils/toPercent';
import {SliderRow} from '../SliderRow';

type Props = {
  label: string;
  icon: LucideIcon;
  ratio: number;
  range: Range;
  onRatioChange: (ratio: number) => void;
};

export function PercentSlider({
  label,
  icon,
  ratio,
  range,
  onRatioChange,
}: Props) {
  const percent = toPercent(ratio);
  return (
    <SliderRow
      label={label}
      icon={icon}
      value={percent}
      valueText={`${percent}%`}
      range={{min: toPercent(range.min), max: toPercent(range.max)}}
      onValueChange={value => onRatioChange(value / 100)}
    />
  );
}
