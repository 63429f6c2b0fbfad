import { useState, type ReactNode } from 'react';

import { ToggleRow, useToasts } from '@/components';
import { useTranslation } from '@/i18n';
import { useSecuritySettings } from '@/queries/securitySettings';

import { useDisableLockMutation } from './setup/useLockMutations';
import { useLockSetup } from './setup/useLockSetup';
import { useLockAuthentication } from './useLockAuthentication';

export function BiometricLockRow(): ReactNode {
  const { t } = useTranslation();
  const { showError } = useToasts();
  const { biometricLock } = useSecuritySettings();
  const setUpLock = useLockSetup();
  const authenticateUser = useLockAuthentication();
  const disableLockMutation = useDisableLockMutation();
  const [isBusy, setIsBusy] = useState(false);

  async function toggleLock(isEnabled: boolean): Promise<void> {
    setIsBusy(true);
    try {
      if (isEnabled) {
        await setUpLock();
      } else if (await authenticateUser()) {
        await disableLockMutation.mutateAsync();
      }
    } catch (error) {
      showError(error);
    }
    setIsBusy(false);
  }

  return (
    <ToggleRow
      role="switch"
      icon="lock"
      label={t('lock.row.label')}
      description={t('lock.row.description')}
      isChecked={biometricLock}
      disabled={isBusy}
      onChange={toggleLock}
    />
  );
}
