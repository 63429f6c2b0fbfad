import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

import { useTheme } from '@/theme';

type ScrollDividerProps = Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle' | 'style'>;

/** Scroll view props that draw a line along its top edge while content is scrolled under it. */
export function useScrollDivider(): ScrollDividerProps {
  const { colors } = useTheme();
  const [isScrolled, setIsScrolled] = useState(false);
  return {
    onScroll: ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0),
    scrollEventThrottle: 16,
    style: { borderTopWidth: 1, borderTopColor: isScrolled ? colors.border : 'transparent' },
  };
}
