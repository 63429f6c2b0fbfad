import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ActionRow } from '@/components';
import { useAccount } from '@/contexts/SessionContext';
import { useTranslation } from '@/i18n';

export function PasswordRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasPassword } = useAccount();
  return (
    <ActionRow
      icon="key"
      label={t(`settings.password.${hasPassword ? 'change' : 'set'}.title`)}
      onPress={() => navigation.navigate('Password')}
    />
  );
}
