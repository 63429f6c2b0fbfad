import type { ReactNode } from 'react';

import { ActionRow, type IconName } from '@/components';
import { useLegalPageOpener, type LegalPage } from '@/features/auth/useLegalPageOpener';
import { useTranslation } from '@/i18n';

export function LegalPageRow({ page, icon }: { page: LegalPage; icon: IconName }): ReactNode {
  const { t } = useTranslation();
  const openLegalPage = useLegalPageOpener();
  return (
    <ActionRow
      icon={icon}
      label={t(`auth.legal.${page}`)}
      trailingIcon="external-link"
      onPress={() => openLegalPage(page)}
    />
  );
}
