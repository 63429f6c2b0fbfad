import type { ReactNode } from 'react';

import { RowContent, RowGroup, type IconName } from '@/components';
import { useTranslation } from '@/i18n';

const LIMITS = [
  { name: 'backups', icon: 'archive' },
  { name: 'metadata', icon: 'calendar' },
  { name: 'sharing', icon: 'send' },
] as const satisfies { name: string; icon: IconName }[];

export function EncryptionLimits(): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup title={t('encryption.limits.title')}>
      {LIMITS.map(({ name, icon }) => (
        <RowContent
          key={name}
          icon={icon}
          label={t(`encryption.limits.${name}.label`)}
          description={t(`encryption.limits.${name}.description`)}
        />
      ))}
    </RowGroup>
  );
}
