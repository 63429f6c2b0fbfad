import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ActionRow } from '@/components';
import { useAccount } from '@/contexts/SessionContext';
import { useLockAuthentication } from '@/features/lock/useLockAuthentication';
import { useTranslation } from '@/i18n';

export function PasswordRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasPassword } = useAccount();
  const authenticateForLock = useLockAuthentication();

  // The password is the lock's fallback, so replacing it needs the lock's own authentication.
  async function openPasswordScreen(): Promise<void> {
    if (await authenticateForLock()) {
      navigation.navigate('Password');
    }
  }

  return (
    <ActionRow
      icon="key"
      label={t(`settings.password.${hasPassword ? 'change' : 'set'}.title`)}
      onPress={openPasswordScreen}
    />
  );
}
