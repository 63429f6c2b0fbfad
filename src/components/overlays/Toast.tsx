import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useEntranceStyle } from '@/animations/useEntranceStyle';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { radii, spacing, useTheme } from '@/theme';

import { Icon } from '../graphics/Icon';
import { ThemedText } from '../ThemedText';

// Below the header's buttons, so that a toast hides neither the crisis button nor a composer.
const TOP_OFFSET = 60;

export interface ToastProps {
  message: string;
  isError: boolean;
}

export function Toast({ message, isError }: ToastProps): ReactNode {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const entranceStyle = useEntranceStyle(-spacing.md);
  useAnnouncement(message);
  const tone = isError ? 'danger' : 'accent';
  const themeStyle = {
    top: top + TOP_OFFSET,
    backgroundColor: colors.surface,
    borderColor: colors[tone],
    boxShadow: `0 6px 20px ${colors.shadow}`,
  };
  return (
    <Animated.View style={[styles.toast, themeStyle, entranceStyle]}>
      <Icon name={isError ? 'alert-circle' : 'check'} color={tone} />
      <ThemedText role="alert" variant="bodySmall" style={styles.message}>
        {message}
      </ThemedText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
});
