import type { ReactNode } from 'react';

import { EmptyState, ScrollContent, TabScreen } from '@/components';
import { useTranslation } from '@/i18n';

export function AssociationHistoryScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <TabScreen
      title={t('common.tabs.AssociationHistory')}
      subtitle={t('personas.anima.description')}
      tint="anima"
    >
      <ScrollContent>
        <EmptyState illustration="ripples" message={t('personas.anima.name')} />
      </ScrollContent>
    </TabScreen>
  );
}
