import type {RootState} from '../types';

/** Returns a listener predicate that is true when any selector's result changes. */
export function matchChange(...selectors: ((state: RootState) => unknown)[]) {
  return (_action: unknown, state: RootState, previousState: RootState) =>
    selectors.some(select => select(state) !== select(previousState));
}
