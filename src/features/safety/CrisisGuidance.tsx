import type { ReactNode } from 'react';

import { RowContent, RowGroup } from '@/components';
import { useTranslation } from '@/i18n';

export function CrisisGuidance(): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup title={t('safety.guidance.title')} footnote={t('safety.guidance.disclaimer')}>
      <RowContent icon="users" label={t('safety.guidance.tellSomeone')} />
      <RowContent icon="shield" label={t('safety.guidance.keepDistance')} />
      <RowContent icon="plus-square" label={t('safety.guidance.seeDoctor')} />
    </RowGroup>
  );
}
