import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, ThemedText } from '@/components';
import { useTranslation } from '@/i18n';
import { useInitialDraftQuery } from '@/queries/drafts';
import type { ConversationSummary } from '@/storage/conversationSummaries';
import { spacing } from '@/theme';

import { useReflectionOffer } from '../useReflectionOffer';

export function EndedConversationActions({
  conversation,
}: {
  conversation: ConversationSummary;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSuggestions = useReflectionOffer(conversation);
  const { data: draftBody = '' } = useInitialDraftQuery({
    kind: 'message',
    ownerId: conversation.id,
  });
  return (
    <View style={styles.actions}>
      {draftBody.trim() !== '' && (
        <Card>
          <ThemedText variant="label" color="textSecondary">
            {t('dialogue.ended.draft')}
          </ThemedText>
          <ThemedText selectable>{draftBody}</ThemedText>
        </Card>
      )}
      {openSuggestions && (
        <Card style={styles.offer}>
          <ThemedText variant="bodySmall" color="textSecondary" align="center">
            {t('dialogue.ended.suggestHint')}
          </ThemedText>
          <Button size="small" label={t('dialogue.ended.suggest')} onPress={openSuggestions} />
        </Card>
      )}
      <Button
        variant="secondary"
        icon="plus"
        label={t('dialogue.newConversation')}
        onPress={() => navigation.dispatch(StackActions.replace('PersonaPicker'))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.lg },
  offer: { gap: spacing.md },
});
