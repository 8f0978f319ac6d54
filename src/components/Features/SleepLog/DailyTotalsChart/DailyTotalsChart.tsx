import {useState} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {BarChart} from 'react-native-gifted-charts';
import {HOUR_MS} from '../../../../constants/time';
import {DAYS_PER_WEEK, type SleepDay} from '../../../../domain/sleep/week';
import {AppText} from '../../../UI/AppText';
import {styles} from './styles';

const CHART_HEIGHT = 140;
/** Leaves room for the label above the tallest bar. */
const HEADROOM_RATIO = 1.15;

type Props = {
  days: SleepDay[];
  selectedDayMs: number;
  onSelectDay: (dayStartMs: number) => void;
};

/** The chart's own bar is transparent and fills its column, which makes it a large enough target. */
function renderBar(isSelected: boolean) {
  return <View style={[styles.bar, isSelected && styles.selectedBar]} />;
}

function renderTotal(hours: number, width: number) {
  return (
    <AppText
      variant="small"
      color="mutedText"
      isCentered
      allowFontScaling={false}
      style={[styles.total, {width}]}>
      {hours.toFixed(1)} h
    </AppText>
  );
}

/** Hidden from screen readers, which get the same totals from the week strip. */
export function DailyTotalsChart({days, selectedDayMs, onSelectDay}: Props) {
  const [width, setWidth] = useState(useWindowDimensions().width);
  const columnWidth = width / DAYS_PER_WEEK;

  const selectedIndex = days.findIndex(
    day => day.range.startMs === selectedDayMs,
  );
  const bars = days.map(({range, totalMs}) => ({
    value: totalMs / HOUR_MS,
    topLabelComponent:
      totalMs > 0
        ? () => renderTotal(totalMs / HOUR_MS, columnWidth)
        : undefined,
    onPress: () => onSelectDay(range.startMs),
  }));

  return (
    <View
      testID="dailyTotalsChart"
      aria-hidden
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}>
      <BarChart
        data={bars}
        width={width}
        height={CHART_HEIGHT}
        maxValue={Math.max(1, ...bars.map(bar => bar.value)) * HEADROOM_RATIO}
        barWidth={columnWidth}
        frontColor="transparent"
        barInnerComponent={(_bar, index) => renderBar(index === selectedIndex)}
        spacing={0}
        initialSpacing={0}
        endSpacing={0}
        disableScroll
        hideAxesAndRules
        hideYAxisText
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisThickness={0}
        xAxisLabelsHeight={0}
      />
    </View>
  );
}
