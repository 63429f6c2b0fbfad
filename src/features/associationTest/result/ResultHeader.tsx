import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ThemedText } from '@/components';
import { useTranslation } from '@/i18n';
import type { RouteProps } from '@/navigation/routes';
import type { SessionDetails } from '@/queries/associationSessions';
import { spacing } from '@/theme';

import { formatSessionTitle } from '../resultTexts';

export function ResultHeader({ session }: { session: SessionDetails }): ReactNode {
  const { t, formatDate } = useTranslation();
  const navigation = useNavigation<RouteProps<'AssociationResult'>['navigation']>();
  const flagCount = session.items.filter(({ flagged }) => flagged).length;
  const completedHintKey = flagCount === 0 ? 'noFlagsHint' : 'hint';
  return (
    <View style={styles.header}>
      <ThemedText variant="label" color="accent">
        {formatDate(new Date(session.startedAt), 'fullDate')}
      </ThemedText>
      <ThemedText role="heading" variant="title">
        {formatSessionTitle(session, flagCount, t)}
      </ThemedText>
      <ThemedText variant="bodySmall" color="textSecondary">
        {t(`associationTest.result.${session.completed ? completedHintKey : 'unfinishedHint'}`)}
      </ThemedText>
      {!session.completed && (
        <Button
          icon="play"
          label={t('associationTest.history.resume')}
          onPress={() => navigation.replace('AssociationTest', { sessionId: session.id })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
});
