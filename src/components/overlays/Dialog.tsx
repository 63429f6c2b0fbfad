import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { radii, spacing, useTheme } from '@/theme';

import { ThemedText } from '../ThemedText';
import { Overlay } from './Overlay';

type DialogProps = PropsWithChildren<{
  title: string;
  message?: string;
  /** Omit it for a blocking dialog. */
  onDismiss?: () => void;
}>;

export function Dialog({ title, message, onDismiss, children }: DialogProps): ReactNode {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  useAnnouncement(title);
  return (
    <Overlay accessibilityLabel={title} justifyContent="center" onDismiss={onDismiss}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={[
          styles.dialog,
          {
            backgroundColor: colors.surface,
            borderColor: colors.border,
            marginBottom: bottom + spacing.lg,
          },
        ]}
        contentContainerStyle={styles.content}
      >
        <ThemedText role="heading" variant="heading">
          {title}
        </ThemedText>
        {message !== undefined && (
          <ThemedText color="textSecondary" style={styles.message}>
            {message}
          </ThemedText>
        )}
        {children}
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexGrow: 0,
    alignSelf: 'center',
    width: '90%',
    maxWidth: 400,
    borderRadius: radii.sheet,
    borderWidth: 1,
  },
  content: { gap: spacing.md, padding: spacing.gutter },
  message: { marginBottom: spacing.xs },
});
