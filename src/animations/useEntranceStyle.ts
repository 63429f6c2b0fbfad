import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

export const TRANSITION_DURATION_MS = 200;

/**
 * Fades a view in on mount while it slides up by `slideDistance` points.
 * Reanimated skips the animation when the system's reduced motion setting is on.
 */
export function useEntranceStyle(
  slideDistance = 0,
): ReturnType<typeof useAnimatedStyle<ViewStyle>> {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: TRANSITION_DURATION_MS })), [progress]);
  return useAnimatedStyle<ViewStyle>(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * slideDistance }],
  }));
}
