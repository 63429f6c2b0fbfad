import type { ReactNode } from 'react';

import { Button, useDialogs, useToasts } from '@/components';
import { useDependencies } from '@/contexts/DependenciesContext';
import type { SecretKind } from '@/features/encryption/SecretForm';
import { useBiometricPrompt } from '@/features/encryption/useBiometricPrompt';
import { useTranslation } from '@/i18n';

import { EraseJournalDialog } from './EraseJournalDialog';

export function ForgotSecretButton({ kind }: { kind: SecretKind }): ReactNode {
  const { t } = useTranslation();
  const { biometrics } = useDependencies();
  const { requestConfirmation, showDialog } = useDialogs();
  const { showErrorMessage } = useToasts();
  const prompt = useBiometricPrompt('erase');

  async function offerErasure(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`lock.${kind}.forgot`),
      message: t(`lock.${kind}.forgotMessage`),
      confirmLabel: t('lock.erase.action'),
      cancelLabel: t('lock.erase.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    if (await biometrics.authenticateDeviceOwner(prompt).catch(() => false)) {
      await showDialog((close) => <EraseJournalDialog onCancel={close} />);
    } else {
      showErrorMessage(t('lock.erase.notAuthenticated'));
    }
  }

  return (
    <Button label={t(`lock.${kind}.forgot`)} variant="text" size="small" onPress={offerErasure} />
  );
}
