import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '@/theme';

import { Icon, type IconName } from '../graphics/Icon';
import { ThemedText } from '../ThemedText';

interface SectionHeadingProps {
  icon: IconName;
  title: string;
}

export function SectionHeading({ icon, title }: SectionHeadingProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <Icon name={icon} size={16} color="accent" />
      <ThemedText role="heading" variant="bodyStrong" style={styles.title}>
        {title}
      </ThemedText>
      <View style={[styles.rule, { backgroundColor: colors.border }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.sm },
  title: { flexShrink: 1 },
  rule: { flexGrow: 1, height: 1 },
});
