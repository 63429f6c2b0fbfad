import type { ReactNode } from 'react';

import { EmptyState, ScrollContent, TabScreen } from '@/components';
import { useTranslation } from '@/i18n';

export function DreamListScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <TabScreen
      title={t('common.tabs.DreamList')}
      subtitle={t('personas.mirror.description')}
      tint="mirror"
    >
      <ScrollContent>
        <EmptyState illustration="moon" message={t('personas.mirror.name')} />
      </ScrollContent>
    </TabScreen>
  );
}
