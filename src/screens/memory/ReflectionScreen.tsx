import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { EmptyState, ListQueryBoundary, ScrollContent, TabScreen } from '@/components';
import { MemorySections } from '@/features/memory/list/MemorySections';
import { useMemoryOverviewQuery } from '@/features/memory/list/useMemoryOverviewQuery';
import { MemoryToggle } from '@/features/memory/MemoryToggle';
import { SearchButton } from '@/features/search/SearchButton';
import { useTranslation } from '@/i18n';
import { useUserSettingsQuery } from '@/queries/userSettings';

export function ReflectionScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const settingsQuery = useUserSettingsQuery();
  const overviewQuery = useMemoryOverviewQuery();
  const addAction = settingsQuery.data?.memoryEnabled
    ? {
        label: t('memory.add'),
        icon: 'plus' as const,
        onPress: () => navigation.navigate('MemoryEditor'),
      }
    : undefined;

  return (
    <TabScreen
      title={t('common.tabs.Reflection')}
      subtitle={t('memory.subtitle')}
      tint="wise"
      actions={<SearchButton />}
      primaryAction={overviewQuery.data?.hasContent ? addAction : undefined}
    >
      <ListQueryBoundary query={settingsQuery}>
        {({ memoryEnabled }) => (
          <ListQueryBoundary query={overviewQuery}>
            {(overview) =>
              overview.hasContent ? (
                <MemorySections overview={overview} isMemoryEnabled={memoryEnabled} />
              ) : (
                <ScrollContent>
                  <MemoryToggle isMemoryEnabled={memoryEnabled} />
                  <EmptyState
                    illustration="constellation"
                    message={t('memory.empty')}
                    action={addAction}
                  />
                </ScrollContent>
              )
            }
          </ListQueryBoundary>
        )}
      </ListQueryBoundary>
    </TabScreen>
  );
}
