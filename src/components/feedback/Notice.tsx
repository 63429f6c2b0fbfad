import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '@/theme';

import { Icon, type IconName } from '../graphics/Icon';
import { ThemedText } from '../ThemedText';

type NoticeProps = PropsWithChildren<{
  message: string;
  icon?: IconName;
  tone?: 'accent' | 'danger';
}>;

/** A short inline message. `children` are actions shown below it. */
export function Notice({
  message,
  icon = 'info',
  tone = 'accent',
  children,
}: NoticeProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}>
      <View style={styles.row}>
        <Icon name={icon} size={18} color={tone} />
        <ThemedText variant="bodySmall" style={styles.message}>
          {message}
        </ThemedText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.md, padding: spacing.md, borderRadius: radii.input },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  message: { flex: 1 },
});
