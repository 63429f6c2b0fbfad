import type { ReactNode } from 'react';

import { EmptyState, IconButton, QueryBoundary, Screen, ScrollContent } from '@/components';
import { DeleteDreamRow } from '@/features/dreams/detail/DeleteDreamRow';
import { DreamDetail } from '@/features/dreams/detail/DreamDetail';
import { useTranslation } from '@/i18n';
import type { RouteProps } from '@/navigation/routes';
import { useDreamQuery } from '@/queries/dreams';

export function DreamDetailScreen({ navigation, route }: RouteProps<'DreamDetail'>): ReactNode {
  const { dreamId, section, sectionFraction } = route.params;
  const { t } = useTranslation();
  const query = useDreamQuery(dreamId);
  const editButton = (
    <IconButton
      icon="edit-2"
      accessibilityLabel={t('common.edit')}
      onPress={() => navigation.navigate('DreamEditor', { dreamId })}
    />
  );
  return (
    <Screen
      tint="mirror"
      onBack={navigation.goBack}
      actions={query.data?.isUnreadable === false && editButton}
    >
      <QueryBoundary query={query}>
        {(dream) =>
          dream.isUnreadable ? (
            <ScrollContent>
              <EmptyState illustration="cloud" message={t('common.unreadable')} />
              <DeleteDreamRow dreamId={dreamId} />
            </ScrollContent>
          ) : (
            <DreamDetail
              key={dreamId}
              dream={dream}
              initialSection={section}
              sectionFraction={sectionFraction}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
