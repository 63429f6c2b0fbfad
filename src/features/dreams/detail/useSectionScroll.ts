import { useRef, type RefObject } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import type { DreamSection } from '@/navigation/routes/dreams';
import { spacing } from '@/theme';

interface SectionScroll {
  scrollViewRef: RefObject<KeyboardAwareScrollViewRef | null>;
  handleSectionLayout(section: DreamSection, event: LayoutChangeEvent): void;
}

/** Scrolls to `initialSection` once, when it is first laid out. */
export function useSectionScroll(initialSection: DreamSection | undefined): SectionScroll {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const hasScrolled = useRef(false);
  return {
    scrollViewRef,
    handleSectionLayout(section, { nativeEvent }) {
      if (section === initialSection && !hasScrolled.current) {
        hasScrolled.current = true;
        scrollViewRef.current?.scrollTo({ y: nativeEvent.layout.y - spacing.sm, animated: false });
      }
    },
  };
}
