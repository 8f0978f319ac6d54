import {useState} from 'react';
import {getDayStartMs, getOpeningDayMs} from '../domain/sleep/week';
import {useAppSelector} from '../redux/hooks';
import {selectLatestEntry} from '../redux/selectors/sleepLog';

/** Until the parent picks a day, the selection is the opening day. A selection of today follows the clock across midnight. */
export function useSelectedDay(nowMs: number) {
  const latestEntry = useAppSelector(selectLatestEntry);
  const [pickedDay, setPickedDay] = useState<number | 'today'>();
  const todayMs = getDayStartMs(nowMs);
  const pickedDayMs = pickedDay === 'today' ? todayMs : pickedDay;

  return {
    selectedDayMs: getDayStartMs(
      pickedDayMs ?? getOpeningDayMs(latestEntry, nowMs),
    ),
    todayMs,
    selectDay: (dayStartMs: number) =>
      setPickedDay(dayStartMs >= todayMs ? 'today' : dayStartMs),
  };
}
