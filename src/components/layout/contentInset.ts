import { createContext, useContext } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';

export const TAB_BAR_HEIGHT = 64;
export const TAB_BAR_MARGIN = spacing.sm;

/** The height of the controls that float above the bottom safe area of the current screen. */
export const FloatingControlsHeightContext = createContext(0);

/** The `contentContainerStyle` that keeps scrolling content clear of all floating controls. */
export function useScrollContentStyle(): ViewStyle {
  const floatingControlsHeight = useContext(FloatingControlsHeightContext);
  const { bottom } = useSafeAreaInsets();
  return {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: bottom + floatingControlsHeight + spacing.xl,
  };
}
