import type { ReactNode } from 'react';

import { Button, Screen, ScrollContent } from '@/components';
import { MemoryGate } from '@/features/memory/MemoryGate';
import { SuggestionList } from '@/features/memory/suggestions/SuggestionList';
import { useTranslation } from '@/i18n';
import type { RouteProps } from '@/navigation/routes';

export function MemorySuggestionsScreen({
  navigation,
  route,
}: RouteProps<'MemorySuggestions'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('memory.suggestions.title')} tint="wise" onBack={navigation.goBack}>
      <MemoryGate>
        <ScrollContent
          footer={
            <Button variant="secondary" label={t('common.done')} onPress={navigation.goBack} />
          }
        >
          <SuggestionList conversationId={route.params.conversationId} />
        </ScrollContent>
      </MemoryGate>
    </Screen>
  );
}
