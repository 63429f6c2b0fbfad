import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemedText } from '@/components';
import { spacing } from '@/theme';

export function ChipRow({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
  return (
    <View>
      <ThemedText role="heading" variant="label" color="textSecondary">
        {label}
      </ThemedText>
      <View style={styles.chips}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginTop: spacing.xs },
});
