import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useEntranceStyle } from '@/animations/useEntranceStyle';
import { useBackHandler } from '@/hooks/useBackHandler';
import { spacing, useTheme } from '@/theme';

type OverlayProps = PropsWithChildren<{
  accessibilityLabel: string;
  justifyContent: 'center' | 'flex-end';
  /** Called by the scrim, Android back and VoiceOver's escape. Omit it to block all three. */
  onDismiss?: () => void;
}>;

/** The scrim under a dialog or sheet. React Native's `Modal` would draw over the lock screen. */
export function Overlay({
  accessibilityLabel,
  justifyContent,
  onDismiss,
  children,
}: OverlayProps): ReactNode {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const entranceStyle = useEntranceStyle();
  useBackHandler(() => onDismiss?.());
  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={accessibilityLabel}
      onAccessibilityEscape={onDismiss}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, entranceStyle]}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => onDismiss?.()}
        style={StyleSheet.absoluteFill}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[styles.fill, { justifyContent, paddingTop: top + spacing.lg }]}>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, pointerEvents: 'box-none' },
});
