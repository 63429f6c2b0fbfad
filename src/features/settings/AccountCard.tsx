import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, EclipseMark, Notice, ThemedText } from '@/components';
import { useAccount, useSession } from '@/contexts/SessionContext';
import { useSignInPrompt } from '@/features/auth/useSignInPrompt';
import { useTranslation } from '@/i18n';
import { spacing } from '@/theme';

export function AccountCard(): ReactNode {
  const { t, formatDate } = useTranslation();
  const { email, createdAt } = useAccount();
  const { hasToken } = useSession();
  const requestSignIn = useSignInPrompt();
  return (
    <Card>
      <View style={styles.identity}>
        <EclipseMark size={48} />
        <View style={styles.texts}>
          <ThemedText variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
            {email}
          </ThemedText>
          <ThemedText variant="bodySmall" color="textSecondary">
            {t('settings.account.createdAt', { date: formatDate(new Date(createdAt), 'date') })}
          </ThemedText>
        </View>
      </View>
      {!hasToken && (
        <Notice message={t('settings.account.expired')}>
          <Button size="small" label={t('auth.signInAgain.title')} onPress={requestSignIn} />
        </Notice>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
});
