import type { ReactNode } from 'react';

import { Button, useToasts } from '@/components';
import { useTranslation } from '@/i18n';
import { useRequestCodeMutation } from '@/queries/auth';

import { useCountdown } from './useCountdown';

const RESEND_DELAY_SECONDS = 60;

export function ResendCodeButton({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const { showToast, showError } = useToasts();
  const requestCode = useRequestCodeMutation();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const isWaiting = remainingSeconds > 0;

  function handleCodeSent(): void {
    restartCountdown();
    showToast(t('auth.code.resent'));
  }

  return (
    <Button
      variant="text"
      size="small"
      label={t(isWaiting ? 'auth.code.resendIn' : 'auth.code.resend', { remainingSeconds })}
      disabled={isWaiting}
      isLoading={requestCode.isPending}
      onPress={() => requestCode.mutate(email, { onSuccess: handleCodeSent, onError: showError })}
    />
  );
}
