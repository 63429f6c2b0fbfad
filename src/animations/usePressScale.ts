import type { ViewStyle } from 'react-native';
import { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

const PRESSED_SCALE = 0.97;
const SPRING_CONFIG = { duration: 160, dampingRatio: 0.8 };

interface PressScale {
  scaleStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  onPressIn: () => void;
  onPressOut: () => void;
}

export function usePressScale(): PressScale {
  const scale = useSharedValue(1);
  return {
    scaleStyle: useAnimatedStyle<ViewStyle>(() => ({ transform: [{ scale: scale.get() }] })),
    onPressIn: () => scale.set(withSpring(PRESSED_SCALE, SPRING_CONFIG)),
    onPressOut: () => scale.set(withSpring(1, SPRING_CONFIG)),
  };
}
