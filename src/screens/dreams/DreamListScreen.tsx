import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { EmptyState, IconButton, TabScreen } from '@/components';
import { DreamList } from '@/features/dreams/list/DreamList';
import { SearchButton } from '@/features/search/SearchButton';
import { useTranslation } from '@/i18n';
import { useDreamsQuery } from '@/queries/dreams';

export function DreamListScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dreams = useDreamsQuery();
  const recordAction = {
    label: t('dreams.list.record'),
    icon: 'plus',
    onPress: () => navigation.navigate('DreamEditor'),
  } as const;
  return (
    <TabScreen
      title={t('common.tabs.DreamList')}
      subtitle={t('dreams.list.subtitle')}
      tint="mirror"
      primaryAction={dreams.data?.length ? recordAction : undefined}
      actions={
        <>
          <IconButton
            icon="bar-chart-2"
            accessibilityLabel={t('patterns.title')}
            onPress={() => navigation.navigate('Patterns')}
          />
          <SearchButton />
        </>
      }
    >
      <DreamList
        query={dreams}
        emptyState={
          <EmptyState illustration="moon" message={t('dreams.list.empty')} action={recordAction} />
        }
      />
    </TabScreen>
  );
}
