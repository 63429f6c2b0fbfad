import type { ReactNode } from 'react';

import { EmptyState, ScrollContent, TabScreen } from '@/components';
import { useTranslation } from '@/i18n';

export function DialogueListScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <TabScreen
      title={t('common.tabs.DialogueList')}
      subtitle={t('personas.shadow.description')}
      tint="shadow"
    >
      <ScrollContent>
        <EmptyState illustration="voices" message={t('personas.shadow.name')} />
      </ScrollContent>
    </TabScreen>
  );
}
