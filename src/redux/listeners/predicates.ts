import {shallowEqual} from 'react-redux';
import type {RootState} from '../types';

/**
 * Returns a listener predicate that is true when any selector's result changes.
 * It compares fields, because a flush replaces each persisted slice with a copy.
 */
export function matchChange(...selectors: ((state: RootState) => unknown)[]) {
  return (_action: unknown, state: RootState, previousState: RootState) =>
    selectors.some(
      select => !shallowEqual(select(state), select(previousState)),
    );
}
