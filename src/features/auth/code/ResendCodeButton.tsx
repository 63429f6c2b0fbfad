import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, ThemedText, useToasts } from '@/components';
import { useTranslation } from '@/i18n';
import { useRequestCodeMutation } from '@/queries/auth';
import { spacing } from '@/theme';

import { useCountdown } from './useCountdown';

const RESEND_DELAY_SECONDS = 60;

export function ResendCodeButton({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const { showToast, showError } = useToasts();
  const requestCode = useRequestCodeMutation();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);

  function handleCodeSent(): void {
    restartCountdown();
    showToast(t('auth.code.resent'));
  }

  if (remainingSeconds > 0) {
    return (
      <ThemedText variant="bodySmall" color="textSecondary" align="center" style={styles.countdown}>
        {t('auth.code.resendIn', { remainingSeconds })}
      </ThemedText>
    );
  }
  return (
    <Button
      variant="text"
      size="small"
      label={t('auth.code.resend')}
      isLoading={requestCode.isPending}
      onPress={() => requestCode.mutate(email, { onSuccess: handleCodeSent, onError: showError })}
    />
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: spacing.md, fontVariant: ['tabular-nums'] },
});
