import {useCallback, useEffect} from 'react';
import {
  useDerivedValue,
  useFrameCallback,
  useSharedValue,
  withTiming,
  type FrameInfo,
} from 'react-native-reanimated';
import {scheduleOnUI} from 'react-native-worklets';
import {usePlatform} from '../context/PlatformContext';
import {
  advanceBeatClock,
  applyAudioPosition,
  INITIAL_BEAT_CLOCK,
} from '../domain/beat/beatClock';
import {getGlowRatio} from '../domain/beat/glow';
import {advanceLightLevel} from '../domain/light/lightLevel';
import {getFadeRatio} from '../domain/playback/fade';
import {useAppSelector} from '../redux/hooks';
import {selectEffectiveBpm} from '../redux/selectors/heart';
import {
  selectAudibleSound,
  selectFade,
  selectIsRunning,
  selectOutputBrightness,
} from '../redux/selectors/playback';

/** A longer frame, as after a return from the background, would show as a jump. */
const MAX_FRAME_MS = 100;

/** Animates the light on the UI thread, so that a beat causes no render and no dispatch. */
export function useGlowOpacity() {
  const {audioPlayer} = usePlatform().services;
  const isLit = useAppSelector(selectIsRunning);
  const isHeartbeat = useAppSelector(
    state => selectAudibleSound(state).kind === 'heartbeat',
  );
  const bpm = useAppSelector(selectEffectiveBpm);
  const brightness = useAppSelector(selectOutputBrightness);
  const fade = useAppSelector(selectFade);

  const inputs = useDerivedValue(() => ({bpm, brightness, fade}));
  const clock = useSharedValue(INITIAL_BEAT_CLOCK);
  const level = useSharedValue(0);
  const opacity = useSharedValue(0);

  // A new callback would be registered again and lose a frame, so it reads shared values only.
  const drawFrame = useCallback(
    ({timeSincePreviousFrame}: FrameInfo) => {
      'worklet';
      const input = inputs.get();
      const elapsedMs = Math.min(timeSincePreviousFrame ?? 0, MAX_FRAME_MS);
      const targetLevel =
        input.brightness * getFadeRatio(input.fade, Date.now());
      clock.set(advanceBeatClock(clock.get(), elapsedMs, input.bpm));
      level.set(advanceLightLevel(level.get(), targetLevel, elapsedMs));
      opacity.set(level.get() * getGlowRatio(clock.get().phase));
    },
    [clock, inputs, level, opacity],
  );
  const frameCallback = useFrameCallback(drawFrame, false);

  useEffect(() => {
    frameCallback.setActive(isLit);
    if (!isLit) {
      clock.set(INITIAL_BEAT_CLOCK);
      level.set(0);
      opacity.set(withTiming(0));
    }
  }, [clock, frameCallback, isLit, level, opacity]);

  useEffect(() => {
    function applyPosition(positionSeconds: number) {
      'worklet';
      clock.set(applyAudioPosition(clock.get(), positionSeconds));
    }
    return audioPlayer.subscribe(event => {
      if (event.type === 'progress' && isLit && isHeartbeat) {
        scheduleOnUI(applyPosition, event.positionSeconds);
      }
    });
  }, [audioPlayer, clock, isHeartbeat, isLit]);

  return opacity;
}
