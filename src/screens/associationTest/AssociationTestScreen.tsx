import type { ReactNode } from 'react';

import { EmptyState, QueryBoundary, Screen } from '@/components';
import { WORD_LISTS } from '@/data/wordLists';
import { WordSequence } from '@/features/associationTest/session/WordSequence';
import { useTranslation } from '@/i18n';
import type { RouteProps } from '@/navigation/routes';
import { useSessionDetailsQuery } from '@/queries/associationSessions';

export function AssociationTestScreen({
  navigation,
  route,
}: RouteProps<'AssociationTest'>): ReactNode {
  const { t } = useTranslation();
  const { sessionId } = route.params;
  const query = useSessionDetailsQuery(sessionId);
  return (
    <Screen
      title={t('associationTest.title')}
      tint="anima"
      backStyle="close"
      onBack={navigation.goBack}
    >
      <QueryBoundary query={query}>
        {(session) => {
          // A session restored from a newer version of the app can name an unknown list.
          const stimuli = WORD_LISTS[session.wordListVersion]?.map((word) => word[session.locale]);
          return stimuli ? (
            <WordSequence
              session={session}
              stimuli={stimuli}
              onComplete={() => navigation.replace('AssociationResult', { sessionId })}
            />
          ) : (
            <EmptyState illustration="cloud" message={t('associationTest.test.unknownList')} />
          );
        }}
      </QueryBoundary>
    </Screen>
  );
}
