import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useRef} from 'react';
import {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {SECOND_MS} from '../constants/time';
import {useAppSelector, useAppStore} from '../redux/hooks';
import {selectIsForeground} from '../redux/selectors/app';
import {selectIsRunning} from '../redux/selectors/playback';

const INACTIVITY_MS = 20 * SECOND_MS;
const DIMMED_OPACITY = 0.25;

// These change brightness only. Under Reduce Motion, Reanimated would make each a flash.
const RESTORE_TIMING = {duration: 300, reduceMotion: ReduceMotion.Never};
const DIM_TIMING = {duration: 1500, reduceMotion: ReduceMotion.Never};

/**
 * Dims the views that take `dimStyle` after 20 s of playback without a call to `restoreOpacity`.
 * The end of playback does not restore them, because that would brighten the room.
 */
export function useInactivityDimming() {
  const store = useAppStore();
  const isRunning = useAppSelector(selectIsRunning);
  const isForeground = useAppSelector(selectIsForeground);
  const opacity = useSharedValue(1);
  const timeoutIdRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const restartTimeout = useCallback(() => {
    clearTimeout(timeoutIdRef.current);
    if (selectIsRunning(store.getState())) {
      timeoutIdRef.current = setTimeout(
        () => opacity.set(withTiming(DIMMED_OPACITY, DIM_TIMING)),
        INACTIVITY_MS,
      );
    }
  }, [opacity, store]);

  const restoreOpacity = useCallback(() => {
    opacity.set(withTiming(1, RESTORE_TIMING));
    restartTimeout();
  }, [opacity, restartTimeout]);

  useEffect(() => {
    restartTimeout();
    return () => clearTimeout(timeoutIdRef.current);
  }, [isRunning, restartTimeout]);

  useFocusEffect(
    useCallback(() => {
      if (isForeground) {
        restoreOpacity();
      }
    }, [isForeground, restoreOpacity]),
  );

  const dimStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
  return {dimStyle, restoreOpacity};
}
