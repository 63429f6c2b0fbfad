import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ActionRow } from '@/components';
import { useTranslation } from '@/i18n';
import { useSecuritySettings } from '@/queries/securitySettings';

export function EncryptionRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { keyRecord } = useSecuritySettings();
  return (
    <ActionRow
      icon="shield"
      label={t('encryption.title')}
      description={t(keyRecord ? 'encryption.on.status' : 'encryption.off.status')}
      onPress={() => navigation.navigate('Encryption')}
    />
  );
}
