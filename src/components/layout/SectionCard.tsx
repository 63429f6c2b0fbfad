import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { ThemedText } from '../ThemedText';
import { Card } from './Card';

type SectionCardProps = PropsWithChildren<{ title: string; titleAccessory?: ReactNode }>;

export function SectionCard({ title, titleAccessory, children }: SectionCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <ThemedText role="heading" variant="heading" style={styles.title}>
          {title}
        </ThemedText>
        {titleAccessory}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  title: { flexShrink: 1 },
});
