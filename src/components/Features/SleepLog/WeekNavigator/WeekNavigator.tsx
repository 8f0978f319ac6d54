import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useState} from 'react';
import {View} from 'react-native';
import {usePlatform} from '../../../../context/PlatformContext';
import {
  DAYS_PER_WEEK,
  getDayStartMs,
  getWeekRange,
} from '../../../../domain/sleep/week';
import {colors} from '../../../../theme';
import {formatWeekRange} from '../../../../utils/formatDate';
import {AppText} from '../../../UI/AppText';
import {IconButton} from '../../../UI/IconButton';
import {Touchable} from '../../../UI/Touchable';
import {styles} from './styles';

type Props = {
  selectedDayMs: number;
  todayMs: number;
  onSelectDay: (dayStartMs: number) => void;
};

export function WeekNavigator({selectedDayMs, todayMs, onSelectDay}: Props) {
  const {DateTimePicker} = usePlatform();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const weekRange = getWeekRange(selectedDayMs);
  const weekText = formatWeekRange(weekRange);

  function jumpToDate(date: Date) {
    setIsPickerOpen(false);
    onSelectDay(getDayStartMs(date.getTime()));
  }

  return (
    <View style={styles.row}>
      <IconButton
        label="Previous week"
        icon={ChevronLeft}
        isPlain
        onPress={() =>
          onSelectDay(getDayStartMs(selectedDayMs, -DAYS_PER_WEEK))
        }
      />
      <Touchable
        aria-label={`${weekText}. Go to date`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.week}>
        <AppText variant="row" isCentered style={styles.weekText}>
          {weekText}
        </AppText>
        <ChevronDown color={colors.mutedText} size={16} />
      </Touchable>
      <IconButton
        label="Next week"
        icon={ChevronRight}
        isPlain
        disabled={weekRange.endMs > todayMs}
        onPress={() => onSelectDay(getDayStartMs(selectedDayMs, DAYS_PER_WEEK))}
      />
      {isPickerOpen && (
        <DateTimePicker
          title="Go to date"
          part="date"
          initialDate={new Date(selectedDayMs)}
          onConfirm={jumpToDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
