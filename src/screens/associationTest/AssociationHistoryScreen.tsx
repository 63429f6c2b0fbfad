import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { EmptyState, PagedList, TabScreen } from '@/components';
import type { ButtonAction } from '@/components/controls/Button';
import { RecurringWordsCard } from '@/features/associationTest/history/RecurringWordsCard';
import { SessionCard } from '@/features/associationTest/history/SessionCard';
import { SearchButton } from '@/features/search/SearchButton';
import { useTranslation } from '@/i18n';
import { useSessionSummariesQuery, useUnfinishedSessionQuery } from '@/queries/associationSessions';

export function AssociationHistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useSessionSummariesQuery();
  const { data: unfinishedSession } = useUnfinishedSessionQuery();
  const startAction: ButtonAction = unfinishedSession
    ? {
        label: t('associationTest.history.resume'),
        icon: 'play',
        onPress: () => navigation.navigate('AssociationTest', { sessionId: unfinishedSession.id }),
      }
    : {
        label: t('associationTest.history.start'),
        icon: 'plus',
        onPress: () => navigation.navigate('AssociationIntro'),
      };

  return (
    <TabScreen
      title={t('common.tabs.AssociationHistory')}
      subtitle={t('associationTest.history.subtitle')}
      tint="anima"
      actions={<SearchButton />}
      primaryAction={query.data?.length ? startAction : undefined}
    >
      <PagedList
        query={query}
        renderItem={({ item }) => <SessionCard session={item} />}
        ListHeaderComponent={RecurringWordsCard}
        ListEmptyComponent={
          <EmptyState
            illustration="ripples"
            message={t('associationTest.history.empty')}
            action={startAction}
          />
        }
      />
    </TabScreen>
  );
}
