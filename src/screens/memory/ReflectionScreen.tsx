import type { ReactNode } from 'react';

import { EmptyState, ScrollContent, TabScreen } from '@/components';
import { useTranslation } from '@/i18n';

export function ReflectionScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <TabScreen
      title={t('common.tabs.Reflection')}
      subtitle={t('personas.wise.description')}
      tint="wise"
    >
      <ScrollContent>
        <EmptyState illustration="constellation" message={t('personas.wise.name')} />
      </ScrollContent>
    </TabScreen>
  );
}
