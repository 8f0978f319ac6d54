import {format} from 'date-fns/format';
import {View} from 'react-native';
import {usePlatform} from '../../../../context/PlatformContext';
import {getPatternSegments} from '../../../../domain/sleep/dayPattern';
import type {SleepDay} from '../../../../domain/sleep/week';
import {AppText} from '../../../UI/AppText';
import {styles} from './styles';

const HOUR_LABELS_12 = ['12 AM', '6 AM', '12 PM', '6 PM'];
const HOUR_LABELS_24 = ['00:00', '06:00', '12:00', '18:00'];

type Props = {days: SleepDay[]; selectedDayMs: number};

export function PatternChart({days, selectedDayMs}: Props) {
  const {device} = usePlatform().services;
  const hourLabels = device.uses24HourClock() ? HOUR_LABELS_24 : HOUR_LABELS_12;

  return (
    <View
      accessible
      role="img"
      aria-label="Each sleep of the week at its time of day. Choose a day below for its times."
      style={styles.chart}>
      <View style={styles.grid}>
        {hourLabels.map(label => (
          <View key={label} style={styles.gridColumn}>
            <AppText variant="small" color="mutedText" allowFontScaling={false}>
              {label}
            </AppText>
          </View>
        ))}
      </View>
      {days.map(day => {
        const isSelected = day.range.startMs === selectedDayMs;
        return (
          <View key={day.range.startMs} style={styles.row}>
            <AppText
              variant="small"
              color={isSelected ? 'accent' : 'mutedText'}
              allowFontScaling={false}
              style={styles.dayName}>
              {format(day.range.startMs, 'EEE')}
            </AppText>
            <View style={styles.track}>
              {getPatternSegments(day).map(
                ({entryId, startRatio, endRatio}) => (
                  <View
                    key={entryId}
                    testID="patternSegment"
                    style={[
                      styles.segment,
                      isSelected && styles.selectedSegment,
                      {
                        left: `${startRatio * 100}%`,
                        width: `${(endRatio - startRatio) * 100}%`,
                      },
                    ]}
                  />
                ),
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
}
