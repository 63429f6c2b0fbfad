import type { ReactNode } from 'react';

import { EmptyState, ScrollContent, TabScreen } from '@/components';
import { useTranslation } from '@/i18n';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <TabScreen
      title={t('common.tabs.Settings')}
      subtitle={t('personas.child.description')}
      tint="child"
    >
      <ScrollContent>
        <EmptyState illustration="cloud" message={t('personas.child.name')} />
      </ScrollContent>
    </TabScreen>
  );
}
