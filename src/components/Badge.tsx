import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '@/theme';

import { ThemedText } from './ThemedText';

/** A tinted label that cannot be pressed. `Chip` is the pressable one. */
export function Badge({ label }: { label: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors.accentTint }]}>
      <ThemedText variant="caption" color="accent" numberOfLines={2} style={styles.label}>
        {label}
      </ThemedText>
    </View>
  );
}

export function BadgeList({ labels }: { labels: string[] }): ReactNode {
  return (
    labels.length > 0 && (
      <View style={styles.list}>
        {labels.map((label) => (
          <Badge key={label} label={label} />
        ))}
      </View>
    )
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
  badge: {
    flexShrink: 1,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.input,
  },
  label: { fontVariant: ['tabular-nums'] },
});
