import {createContext, use, type ReactNode} from 'react';
import {useAnimatedStyle, type SharedValue} from 'react-native-reanimated';
import {useGlowOpacity} from '../hooks/useGlowOpacity';

const GlowContext = createContext<SharedValue<number> | null>(null);

/** Player and Full screen share one opacity, so the beat continues from one to the other. */
export function GlowProvider({children}: {children: ReactNode}) {
  return <GlowContext value={useGlowOpacity()}>{children}</GlowContext>;
}

export function useGlowStyle() {
  const opacity = use(GlowContext);
  if (!opacity) {
    throw new Error('useGlowStyle must be called inside GlowProvider');
  }
  return useAnimatedStyle(() => ({opacity: opacity.get()}));
}
