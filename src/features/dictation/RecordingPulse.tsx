import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radii, useTheme } from '@/theme';

const PULSE_DURATION_MS = 1600;

/** A ring that keeps spreading from the edge of its parent. */
export function RecordingPulse(): ReactNode {
  const { colors } = useTheme();
  const progress = useSharedValue(0);
  useEffect(
    () => progress.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1)),
    [progress],
  );
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 0.6 * (1 - progress.get()),
    transform: [{ scale: 1 + 0.3 * progress.get() }],
  }));
  return <Animated.View style={[styles.ring, { borderColor: colors.danger }, pulseStyle]} />;
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', inset: 0, borderRadius: radii.pill, borderWidth: 2 },
});
