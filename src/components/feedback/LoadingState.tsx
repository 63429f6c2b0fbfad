import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTranslation } from '@/i18n';
import { spacing, useTheme } from '@/theme';

export function LoadingState(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // ActivityIndicator ignores aria-label on iOS and Android.
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.container}>
      <ActivityIndicator aria-hidden color={colors.accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
});
