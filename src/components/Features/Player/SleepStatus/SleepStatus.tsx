import {MINUTE_MS} from '../../../../constants/time';
import {MAX_SLEEP_MS} from '../../../../domain/sleep/sleepEntry';
import {useNowMs} from '../../../../hooks/useNowMs';
import {useAppSelector} from '../../../../redux/hooks';
import {selectLatestEntry} from '../../../../redux/selectors/sleepLog';
import {formatDate} from '../../../../utils/formatDate';
import {formatDuration} from '../../../../utils/formatDuration';
import {AppText} from '../../../UI/AppText';

type ElapsedProps = {isAsleep: boolean; sinceMs: number};

function ElapsedTime({isAsleep, sinceMs}: ElapsedProps) {
  const elapsedMs = Math.max(0, useNowMs(MINUTE_MS, sinceMs) - sinceMs);
  if (elapsedMs > MAX_SLEEP_MS) {
    return `${isAsleep ? 'No wake time' : 'No sleep'} logged since ${formatDate(sinceMs)}`;
  }
  return `${isAsleep ? 'Asleep' : 'Awake'} for ${formatDuration(elapsedMs)}`;
}

export function SleepStatus() {
  const entry = useAppSelector(selectLatestEntry);
  if (!entry) {
    return null;
  }
  return (
    <AppText variant="caption" color="mutedText" isCentered>
      <ElapsedTime
        isAsleep={entry.endAt === null}
        sinceMs={Date.parse(entry.endAt ?? entry.startAt)}
      />
    </AppText>
  );
}
