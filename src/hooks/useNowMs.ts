import {useEffect, useReducer} from 'react';
import {useAppSelector} from '../redux/hooks';
import {selectIsForeground} from '../redux/selectors/app';

/** Returns the current time, and renders again at each multiple of `intervalMs` from `originMs`. */
export function useNowMs(intervalMs: number, originMs = 0): number {
  const isForeground = useAppSelector(selectIsForeground);
  const [tickCount, addTick] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    if (!isForeground) {
      return;
    }
    const elapsedMs = Date.now() - originMs;
    const nextTickMs = (Math.floor(elapsedMs / intervalMs) + 1) * intervalMs;
    const timeoutId = setTimeout(addTick, nextTickMs - elapsedMs);
    return () => clearTimeout(timeoutId);
  }, [intervalMs, isForeground, originMs, tickCount]);

  return Date.now();
}
