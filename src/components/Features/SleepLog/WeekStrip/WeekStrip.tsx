import {format} from 'date-fns/format';
import {View} from 'react-native';
import type {SleepDay} from '../../../../domain/sleep/week';
import {formatDuration} from '../../../../utils/formatDuration';
import {AppText} from '../../../UI/AppText';
import {Touchable} from '../../../UI/Touchable';
import {styles} from './styles';

const MAX_FONT_SCALE = 1.5;

type Props = {
  days: SleepDay[];
  selectedDayMs: number;
  todayMs: number;
  onSelectDay: (dayStartMs: number) => void;
};

export function WeekStrip({days, selectedDayMs, todayMs, onSelectDay}: Props) {
  return (
    <View style={styles.strip}>
      {days.map(({range: {startMs}, totalMs}) => (
        <Touchable
          key={startMs}
          aria-label={`${format(startMs, 'EEEE, MMMM d')}, ${formatDuration(totalMs)}`}
          aria-selected={startMs === selectedDayMs}
          disabled={startMs > todayMs}
          onPress={() => onSelectDay(startMs)}
          style={styles.column}>
          <View
            style={[
              styles.day,
              startMs === selectedDayMs && styles.selectedDay,
            ]}>
            <AppText
              variant="caption"
              color="mutedText"
              maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {format(startMs, 'EEEEE')}
            </AppText>
            <AppText variant="row" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {format(startMs, 'd')}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}
