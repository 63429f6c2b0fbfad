import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, IconButton, PressableScale, ThemedText } from '@/components';
import { BadgeList } from '@/components/Badge';
import { WORDS_PER_LIST } from '@/data/wordLists';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useTranslation } from '@/i18n';
import { useSessionDetailsQuery, type SessionSummary } from '@/queries/associationSessions';
import { spacing } from '@/theme';

import { formatSessionTitle } from '../resultTexts';
import { useSessionDeletion } from '../useSessionDeletion';

const MAX_WORD_COUNT = 6;

export const SessionCard = memo(function SessionCard({
  session,
}: {
  session: SessionSummary;
}): ReactNode {
  const { t, formatDate } = useTranslation();
  const navigation = useNavigation();
  const { id: sessionId, completed, flaggedItems } = session;
  const deleteSession = useSingleFlight(useSessionDeletion(sessionId));
  const date = formatDate(new Date(session.startedAt), 'dateTime');
  const flaggedWords = flaggedItems
    .filter((item) => !item.isUnreadable)
    .map((item) => item.stimulus);
  return (
    <Card style={styles.card}>
      <PressableScale
        onPress={() =>
          navigation.navigate(completed ? 'AssociationResult' : 'AssociationTest', { sessionId })
        }
        style={styles.summary}
      >
        <ThemedText variant="caption" color="textSecondary">
          {date}
        </ThemedText>
        <ThemedText variant="heading">
          {formatSessionTitle(session, flaggedItems.length, t)}
        </ThemedText>
        {!completed && <AnswerCount sessionId={sessionId} />}
        <BadgeList labels={flaggedWords.slice(0, MAX_WORD_COUNT)} />
      </PressableScale>
      <IconButton
        variant="text"
        icon="trash-2"
        iconColor="textSecondary"
        accessibilityLabel={t('associationTest.history.delete', { date })}
        onPress={deleteSession}
      />
    </Card>
  );
});

function AnswerCount({ sessionId }: { sessionId: string }): ReactNode {
  const { t } = useTranslation();
  const { data: session } = useSessionDetailsQuery(sessionId);
  return (
    session && (
      <ThemedText variant="bodySmall" color="textSecondary">
        {t('associationTest.history.answerCount', {
          answered: session.items.length,
          total: WORDS_PER_LIST,
        })}
      </ThemedText>
    )
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: 0,
    paddingRight: spacing.xs,
  },
  summary: { flex: 1, gap: spacing.xs, padding: spacing.lg, paddingRight: 0 },
});
