import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import {SECOND_MS} from '../constants/time';
import {useAppSelector} from '../redux/hooks';
import {selectIsRunning} from '../redux/selectors/playback';

const INACTIVITY_MS = 20 * SECOND_MS;
const DIMMED_OPACITY = 0.25;

// These change brightness only. Under Reduce Motion, Reanimated would skip the delay too.
const RESTORE_TIMING = {duration: 300, reduceMotion: ReduceMotion.Never};
const DIM_TIMING = {duration: 1500, reduceMotion: ReduceMotion.Never};

/** Dims the views that take `dimStyle` when playback runs and `restartDimming` is not called for 20 s. */
export function useInactivityDimming() {
  const isRunning = useAppSelector(selectIsRunning);
  const opacity = useSharedValue(1);

  const restartDimming = useCallback(() => {
    const restoration = withTiming(1, RESTORE_TIMING);
    const dimming = withDelay(
      INACTIVITY_MS - RESTORE_TIMING.duration,
      withTiming(DIMMED_OPACITY, DIM_TIMING),
      ReduceMotion.Never,
    );
    opacity.set(
      isRunning
        ? withSequence(ReduceMotion.Never, restoration, dimming)
        : restoration,
    );
  }, [isRunning, opacity]);
  useFocusEffect(restartDimming);

  const dimStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
  return {dimStyle, restartDimming};
}
