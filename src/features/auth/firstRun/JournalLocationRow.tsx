import type { ReactNode } from 'react';

import { RowContent } from '@/components';
import { useTranslation } from '@/i18n';

export function JournalLocationRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <RowContent
      icon="smartphone"
      label={t('auth.journalLocation.title')}
      description={t('auth.journalLocation.message')}
    />
  );
}
