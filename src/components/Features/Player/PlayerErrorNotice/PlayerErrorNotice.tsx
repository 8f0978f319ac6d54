import {useAppSelector} from '../../../../redux/hooks';
import {Notice} from '../../../UI/Notice';

export function PlayerErrorNotice() {
  const hasFailed = useAppSelector(state => state.playback.hasFailed);
  return (
    hasFailed && (
      <Notice
        isError
        message="The sound couldn’t be played. Please try again."
      />
    )
  );
}
