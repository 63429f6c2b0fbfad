import type { ReactNode } from 'react';

import { IconButton, QueryBoundary, Screen } from '@/components';
import { SessionResult } from '@/features/associationTest/result/SessionResult';
import { useSessionDeletion } from '@/features/associationTest/useSessionDeletion';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useTranslation } from '@/i18n';
import type { RouteProps } from '@/navigation/routes';
import { useSessionDetailsQuery } from '@/queries/associationSessions';

export function AssociationResultScreen({
  navigation,
  route,
}: RouteProps<'AssociationResult'>): ReactNode {
  const { t } = useTranslation();
  const { sessionId, itemId } = route.params;
  const query = useSessionDetailsQuery(sessionId);
  const deleteSession = useSessionDeletion(sessionId);
  const deleteAndClose = useSingleFlight(async () => {
    if (await deleteSession()) {
      navigation.goBack();
    }
  });

  return (
    <Screen
      title={t('associationTest.title')}
      tint="anima"
      onBack={navigation.goBack}
      actions={
        query.data && (
          <IconButton
            icon="trash-2"
            accessibilityLabel={t('associationTest.deletion.action')}
            onPress={deleteAndClose}
          />
        )
      }
    >
      <QueryBoundary query={query}>
        {(session) => <SessionResult session={session} targetItemId={itemId} />}
      </QueryBoundary>
    </Screen>
  );
}
