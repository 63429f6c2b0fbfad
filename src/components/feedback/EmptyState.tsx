import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Button, type ButtonAction } from '../controls/Button';
import { Illustration, type IllustrationName } from '../graphics/Illustration';
import { ThemedText } from '../ThemedText';

interface EmptyStateProps {
  illustration: IllustrationName;
  message: string;
  description?: string;
  action?: ButtonAction;
}

export function EmptyState({
  illustration,
  message,
  description,
  action,
}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <Illustration name={illustration} />
      <ThemedText variant="heading" align="center">
        {message}
      </ThemedText>
      {description !== undefined && (
        <ThemedText color="textSecondary" align="center">
          {description}
        </ThemedText>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
  },
  action: { marginTop: spacing.md },
});
