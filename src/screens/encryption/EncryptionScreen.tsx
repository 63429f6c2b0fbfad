import type { ReactNode } from 'react';

import { Button, FormHeading, Screen, ScrollContent, useDialogs } from '@/components';
import { EncryptionLimits } from '@/features/encryption/EncryptionLimits';
import { PassphraseActions } from '@/features/encryption/PassphraseActions';
import { PendingVacuumNotice } from '@/features/encryption/PendingVacuumNotice';
import { useLockAuthentication } from '@/features/lock/useLockAuthentication';
import { useTranslation } from '@/i18n';
import type { RouteProps } from '@/navigation/routes';
import { useSecuritySettings } from '@/queries/securitySettings';

export function EncryptionScreen({ navigation }: RouteProps<'Encryption'>): ReactNode {
  const { t } = useTranslation();
  const { requestConfirmation } = useDialogs();
  const authenticateUser = useLockAuthentication();
  const { keyRecord, biometricLock, passwordRecord, isVacuumPending } = useSecuritySettings();
  const status = keyRecord ? 'on' : 'off';

  async function startSetup(): Promise<void> {
    const isWarningAccepted = await requestConfirmation({
      title: t('encryption.warning.title'),
      message: t('encryption.warning.message'),
      confirmLabel: t('encryption.warning.accept'),
    });
    // The new passphrase becomes the lock's fallback.
    if (isWarningAccepted && (await authenticateUser())) {
      navigation.navigate('NewPassphrase', { action: 'enable' });
    }
  }

  return (
    <Screen hasStars title={t('encryption.title')} onBack={navigation.goBack}>
      <ScrollContent
        footer={!keyRecord && <Button label={t('encryption.enable.action')} onPress={startSetup} />}
      >
        <FormHeading
          icon="shield"
          title={t(`encryption.${status}.title`)}
          message={t(`encryption.${status}.message`)}
        />
        {keyRecord && isVacuumPending && <PendingVacuumNotice />}
        {keyRecord && (
          <PassphraseActions
            keyRecord={keyRecord}
            isOnlyLockFallback={biometricLock && passwordRecord === null}
          />
        )}
        <EncryptionLimits />
      </ScrollContent>
    </Screen>
  );
}
