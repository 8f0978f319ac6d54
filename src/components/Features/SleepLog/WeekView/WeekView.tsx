import {useState} from 'react';
import {
  DAYS_PER_WEEK,
  getDayStartMs,
  getSleepWeek,
} from '../../../../domain/sleep/week';
import {summarizeWeek} from '../../../../domain/sleep/weekSummary';
import {useAppSelector} from '../../../../redux/hooks';
import {selectPartitions} from '../../../../redux/selectors/sleepLog';
import {SegmentedControl} from '../../../UI/SegmentedControl';
import {DailyTotalsChart} from '../DailyTotalsChart';
import {DayEntries} from '../DayEntries';
import {PatternChart} from '../PatternChart';
import {WeekNavigator} from '../WeekNavigator';
import {WeekStrip} from '../WeekStrip';
import {WeekSummaryRow} from '../WeekSummaryRow';

const CHART_NAMES = ['Totals', 'Pattern'] as const;

type Props = {
  selectedDayMs: number;
  nowMs: number;
  onSelectDay: (dayStartMs: number) => void;
};

export function WeekView({selectedDayMs, nowMs, onSelectDay}: Props) {
  const partitions = useAppSelector(selectPartitions);
  const [chartName, setChartName] =
    useState<(typeof CHART_NAMES)[number]>('Totals');

  const todayMs = getDayStartMs(nowMs);
  const days = getSleepWeek(partitions, selectedDayMs, nowMs);
  const previousDays = getSleepWeek(
    partitions,
    getDayStartMs(selectedDayMs, -DAYS_PER_WEEK),
    nowMs,
  );
  const selectedDay = days.find(day => day.range.startMs === selectedDayMs);

  return (
    <>
      <WeekNavigator
        selectedDayMs={selectedDayMs}
        todayMs={todayMs}
        onSelectDay={onSelectDay}
      />
      <SegmentedControl
        options={CHART_NAMES}
        selectedOption={chartName}
        onSelect={setChartName}
      />
      {chartName === 'Totals' ? (
        <DailyTotalsChart
          days={days}
          selectedDayMs={selectedDayMs}
          onSelectDay={onSelectDay}
        />
      ) : (
        <PatternChart days={days} selectedDayMs={selectedDayMs} />
      )}
      <WeekStrip
        days={days}
        selectedDayMs={selectedDayMs}
        todayMs={todayMs}
        onSelectDay={onSelectDay}
      />
      <WeekSummaryRow summary={summarizeWeek(days, previousDays, nowMs)} />
      {selectedDay && <DayEntries day={selectedDay} />}
    </>
  );
}
