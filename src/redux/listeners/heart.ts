import {selectFollowHeart} from '../selectors/heart';
import {clearHeartSamples, startHeartTimeout} from '../slices/heartSlice';
import {checkDeadlines} from '../thunks/deadlines';
import type {StartListening} from '../types';
import {matchChange} from './predicates';

export function addHeartListeners(startListening: StartListening) {
  startListening({
    predicate: matchChange(selectFollowHeart),
    effect: (_action, {dispatch, getState}) => {
      const nowMs = dispatch(checkDeadlines());
      dispatch(
        selectFollowHeart(getState())
          ? startHeartTimeout({nowMs})
          : clearHeartSamples(),
      );
    },
  });
}
