import { useState, type PropsWithChildren, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, useTheme } from '@/theme';

import { useScrollContentStyle } from './contentInset';
import { useScrollDivider } from './useScrollDivider';

// Leaves room below the caret for the field's frame and its error.
const CARET_MARGIN = 56;

type ScrollContentProps = PropsWithChildren<{
  /** Actions pinned to the bottom of the screen. They move up with the keyboard. */
  footer?: ReactNode;
  ref?: Ref<KeyboardAwareScrollViewRef>;
}>;

/** A screen's scrolling body. It keeps the caret above the keyboard and the footer. */
export function ScrollContent({ footer, ref, children }: ScrollContentProps): ReactNode {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const contentStyle = useScrollContentStyle();
  const dividerProps = useScrollDivider();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        ref={ref}
        bottomOffset={(footer ? footerHeight : 0) + CARET_MARGIN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[contentStyle, styles.content]}
        {...dividerProps}
      >
        {children}
      </KeyboardAwareScrollView>
      {Boolean(footer) && (
        <KeyboardStickyView
          offset={{ opened: bottom }}
          style={{ backgroundColor: colors.surface, paddingBottom: bottom }}
        >
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={[styles.footer, { borderColor: colors.border }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
  },
});
