import { useEffect, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, LayoutRectangle } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { spacing } from '@/theme';

// A position inside the target is an estimate, so this much of what precedes it stays in view.
const CONTEXT_HEIGHT = 160;

type LayoutHandler = (event: LayoutChangeEvent) => void;

export interface TargetLayoutHandlers {
  /** For the scroll view's child that contains the target. */
  onGroupLayout: LayoutHandler;
  onTargetLayout: LayoutHandler;
}

/**
 * Scrolls to the target once, as soon as it and its group have been laid out. `heightFraction`
 * selects a position inside the target, from 0 for its top to 1 for its bottom.
 */
export function useScrollToTarget(
  heightFraction = 0,
): [RefObject<KeyboardAwareScrollViewRef | null>, TargetLayoutHandlers] {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [group, onGroupLayout] = useFirstLayout();
  const [target, onTargetLayout] = useFirstLayout();

  useEffect(() => {
    if (group && target) {
      const innerOffset = Math.max(target.height * heightFraction - CONTEXT_HEIGHT, 0);
      const y = group.y + target.y + innerOffset - spacing.lg;
      scrollRef.current?.scrollTo({ y: Math.max(y, 0), animated: false });
    }
  }, [group, heightFraction, target]);

  return [scrollRef, { onGroupLayout, onTargetLayout }];
}

function useFirstLayout(): [LayoutRectangle | null, LayoutHandler] {
  const [firstLayout, setFirstLayout] = useState<LayoutRectangle | null>(null);
  return [
    firstLayout,
    ({ nativeEvent: { layout } }) => setFirstLayout((previous) => previous ?? layout),
  ];
}
