import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Icon, type IconName } from '../graphics/Icon';
import { ThemedText } from '../ThemedText';

export interface RowText {
  icon?: IconName;
  label: string;
  /** A second line: the current value or an explanation. */
  description?: string;
}

interface RowContentProps extends RowText {
  isDestructive?: boolean;
  trailing?: ReactNode;
}

/** The layout of every row in a `RowGroup`. On its own it is a row that cannot be pressed. */
export function RowContent({
  icon,
  label,
  description,
  isDestructive = false,
  trailing,
}: RowContentProps): ReactNode {
  return (
    <View style={styles.row}>
      {icon && <Icon name={icon} color={isDestructive ? 'danger' : 'accent'} />}
      <View style={styles.texts}>
        <ThemedText color={isDestructive ? 'danger' : 'text'}>{label}</ThemedText>
        {description !== undefined && (
          <ThemedText variant="bodySmall" color="textSecondary">
            {description}
          </ThemedText>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
