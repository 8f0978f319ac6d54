import {View} from 'react-native';
import {MINUTE_MS} from '../../../../constants/time';
import type {WeekSummary} from '../../../../domain/sleep/weekSummary';
import {formatDuration} from '../../../../utils/formatDuration';
import {AppText} from '../../../UI/AppText';
import {styles} from './styles';

type Props = {summary: WeekSummary};

function formatChange(changeMs: number): string {
  if (Math.abs(changeMs) < MINUTE_MS / 2) {
    return 'No change';
  }
  return `${changeMs > 0 ? '+' : '−'}${formatDuration(Math.abs(changeMs))}`;
}

export function WeekSummaryRow({summary}: Props) {
  const figures = [
    {
      label: 'Daily average',
      valueMs: summary.dailyAverageMs,
      formatValue: formatDuration,
    },
    {
      label: 'Longest stretch',
      valueMs: summary.longestStretchMs,
      formatValue: formatDuration,
    },
    {
      label: 'Vs week before',
      valueMs: summary.averageChangeMs,
      formatValue: formatChange,
    },
  ];
  return (
    <View style={styles.row}>
      {figures.map(({label, valueMs, formatValue}) => {
        const valueText = valueMs === null ? null : formatValue(valueMs);
        return (
          <View
            key={label}
            accessible
            aria-label={`${label}: ${valueText ?? 'not enough entries'}`}
            style={styles.figure}>
            <AppText variant="label">{valueText ?? '–'}</AppText>
            <AppText variant="small" color="mutedText">
              {label}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}
