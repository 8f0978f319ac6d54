import {SECOND_MS} from '../../../../constants/time';
import {useNowMs} from '../../../../hooks/useNowMs';
import {formatCountdown} from '../../../../utils/formatDuration';

type Props = {endsAtMs: number};

/** Renders bare text, so each second re-renders nothing but this component. */
export function Countdown({endsAtMs}: Props) {
  const nowMs = useNowMs(SECOND_MS, endsAtMs);
  return formatCountdown(endsAtMs - nowMs);
}
