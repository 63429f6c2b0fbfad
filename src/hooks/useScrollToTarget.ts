import { useEffect, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { spacing } from '@/theme';

type LayoutHandler = (event: LayoutChangeEvent) => void;

export interface TargetLayoutHandlers {
  /** For the scroll view's child that contains the target. */
  onGroupLayout: LayoutHandler;
  onTargetLayout: LayoutHandler;
}

/** Scrolls to the target once, as soon as it and its group have been laid out. */
export function useScrollToTarget(): [
  RefObject<KeyboardAwareScrollViewRef | null>,
  TargetLayoutHandlers,
] {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [groupY, onGroupLayout] = useFirstLayoutY();
  const [targetY, onTargetLayout] = useFirstLayoutY();

  useEffect(() => {
    if (groupY !== null && targetY !== null) {
      scrollRef.current?.scrollTo({ y: groupY + targetY - spacing.lg, animated: false });
    }
  }, [groupY, targetY]);

  return [scrollRef, { onGroupLayout, onTargetLayout }];
}

function useFirstLayoutY(): [number | null, LayoutHandler] {
  const [y, setY] = useState<number | null>(null);
  return [y, ({ nativeEvent: { layout } }) => setY((firstY) => firstY ?? layout.y)];
}
