import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { ThemedText } from '../ThemedText';
import { Card } from './Card';

type RowGroupProps = PropsWithChildren<{ title?: string; footnote?: string }>;

export function RowGroup({ title, footnote, children }: RowGroupProps): ReactNode {
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <ThemedText role="heading" variant="label" color="textSecondary" style={styles.title}>
          {title}
        </ThemedText>
      )}
      <Card style={styles.card}>{children}</Card>
      {footnote !== undefined && (
        <ThemedText variant="caption" color="textSecondary" style={styles.footnote}>
          {footnote}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  title: { marginTop: spacing.sm, paddingHorizontal: spacing.xs },
  card: { gap: 0, paddingHorizontal: 0, paddingVertical: spacing.xs },
  footnote: { paddingHorizontal: spacing.xs },
});
