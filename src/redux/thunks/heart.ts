import {isValidSample} from '../../domain/heart/heartTempo';
import type {HeartEvent} from '../../services/heart/HeartSource';
import {selectFollowHeart} from '../selectors/heart';
import {addHeartSample, setWatchStatus} from '../slices/heartSlice';
import type {AppThunk} from '../types';
import {checkDeadlines} from './deadlines';

export function refreshWatchStatus(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {heartSource}) => {
    dispatch(setWatchStatus(await heartSource.getStatus()));
  };
}

export function handleHeartEvent(event: HeartEvent): AppThunk {
  return (dispatch, getState) => {
    dispatch(checkDeadlines());
    if (event.type === 'statusChange') {
      void dispatch(refreshWatchStatus());
    } else if (selectFollowHeart(getState()) && isValidSample(event.sample)) {
      dispatch(addHeartSample(event.sample));
    }
  };
}
