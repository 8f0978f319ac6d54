import {format} from 'date-fns/format';
import {ROUTES} from '../../../../constants/routes';
import type {TimeRange} from '../../../../domain/sleep/sleepEntry';
import {
  getDurationMs,
  type CountedEntry,
  type SleepDay,
} from '../../../../domain/sleep/week';
import {useAppNavigation} from '../../../../hooks/useAppNavigation';
import {useTimeFormatter} from '../../../../hooks/useTimeFormatter';
import {formatDayName} from '../../../../utils/formatDate';
import {formatDuration} from '../../../../utils/formatDuration';
import {AppText} from '../../../UI/AppText';
import {ListRow} from '../../../UI/ListRow';
import {SectionTitle} from '../../../UI/SectionTitle';

type Props = {day: SleepDay};

function formatDetails(
  {entry, countedRange}: CountedEntry,
  dayRange: TimeRange,
): string {
  const duration = formatDuration(getDurationMs(countedRange));
  return [
    entry.endAt === null ? `Asleep for ${duration}` : duration,
    countedRange.startMs < dayRange.startMs &&
      `from ${format(countedRange.startMs, 'EEEE')}`,
    countedRange.endMs > dayRange.endMs &&
      `into ${format(countedRange.endMs, 'EEEE')}`,
  ]
    .filter(Boolean)
    .join(', ');
}

export function DayEntries({day}: Props) {
  const navigation = useAppNavigation();
  const formatTime = useTimeFormatter();
  const newestFirst = [...day.entries].reverse();

  return (
    <>
      <SectionTitle
        title={formatDayName(day.range.startMs)}
        detail={formatDuration(day.totalMs)}
      />
      {newestFirst.length === 0 && (
        <AppText color="mutedText">
          No sleep logged on this day. Tap + to add one.
        </AppText>
      )}
      {newestFirst.map(({entry, countedRange}) => (
        <ListRow
          key={entry.id}
          title={`${formatTime(entry.startAt)} – ${entry.endAt === null ? 'now' : formatTime(entry.endAt)}`}
          subtitle={formatDetails({entry, countedRange}, day.range)}
          hasChevron
          onPress={() => navigation.navigate(ROUTES.entryEditor, {entry})}
        />
      ))}
    </>
  );
}
