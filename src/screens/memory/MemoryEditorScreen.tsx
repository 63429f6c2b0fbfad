import type { ReactNode } from 'react';

import { Card, IconButton, QueryBoundary, Screen, ScrollContent } from '@/components';
import { MemoryEditorForm } from '@/features/memory/editor/MemoryEditorForm';
import { MemoryGate } from '@/features/memory/MemoryGate';
import { MemoryItemText } from '@/features/memory/MemoryItemText';
import { useMemoryItemDeletion } from '@/features/memory/useMemoryItemDeletion';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useTranslation } from '@/i18n';
import type { RouteProps } from '@/navigation/routes';
import { useMemoryItemQuery } from '@/queries/memoryItems';

export function MemoryEditorScreen({ navigation, route }: RouteProps<'MemoryEditor'>): ReactNode {
  const { t } = useTranslation();
  if (route.params) {
    return <StoredItemScreen id={route.params.memoryItemId} onClose={navigation.goBack} />;
  }
  return (
    <Screen title={t('memory.form.newTitle')} tint="wise" onBack={navigation.goBack}>
      <MemoryGate>
        <MemoryEditorForm item={undefined} onSaved={navigation.goBack} />
      </MemoryGate>
    </Screen>
  );
}

function StoredItemScreen({ id, onClose }: { id: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const query = useMemoryItemQuery(id);
  const deleteItem = useMemoryItemDeletion();
  const deleteAndClose = useSingleFlight(async () => {
    if (query.data && (await deleteItem(query.data))) {
      onClose();
    }
  });

  return (
    <Screen
      title={t('memory.form.editTitle')}
      tint="wise"
      onBack={onClose}
      actions={
        query.data && (
          <IconButton
            icon="trash-2"
            accessibilityLabel={t('common.delete')}
            onPress={deleteAndClose}
          />
        )
      }
    >
      <QueryBoundary query={query}>
        {(item) => {
          const readOnlyCard = (
            <Card>
              <MemoryItemText item={item} />
            </Card>
          );
          return item.isUnreadable ? (
            <ScrollContent>{readOnlyCard}</ScrollContent>
          ) : (
            <MemoryGate fallback={readOnlyCard}>
              <MemoryEditorForm item={item} onSaved={onClose} />
            </MemoryGate>
          );
        }}
      </QueryBoundary>
    </Screen>
  );
}
