import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated from 'react-native-reanimated';

import { usePressScale } from '@/animations/usePressScale';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface PressableScaleProps extends Omit<
  PressableProps,
  'style' | 'onPress' | 'onPressIn' | 'onPressOut'
> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function PressableScale({
  onPress,
  style,
  disabled,
  ...props
}: PressableScaleProps): ReactNode {
  const { scaleStyle, ...pressHandlers } = usePressScale();
  const isDimmed = disabled && !props['aria-busy'];
  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      style={[style, isDimmed && styles.dimmed, scaleStyle]}
      {...pressHandlers}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.5 },
});
