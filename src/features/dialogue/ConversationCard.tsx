import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Card,
  PersonaEmblem,
  PressableScale,
  ThemedText,
  UnreadableText,
} from '@/components';
import { useTranslation } from '@/i18n';
import type { ConversationSummary } from '@/storage/conversationSummaries';
import { spacing, useTheme } from '@/theme';

import { useReflectionOffer } from './useReflectionOffer';

interface ConversationCardProps {
  conversation: ConversationSummary;
  canOfferReflection: boolean;
}

export const ConversationCard = memo(function ConversationCard({
  conversation,
  canOfferReflection,
}: ConversationCardProps): ReactNode {
  const { t, formatDate } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { id, personaId, status, hasDraft } = conversation;
  const details = [
    status === 'ended' ? t('dialogue.list.ended') : hasDraft && t('dialogue.list.draft'),
    formatDate(new Date(conversation.updatedAt), 'date'),
  ];
  return (
    <Card style={styles.card}>
      <PressableScale
        onPress={() => navigation.navigate('Conversation', { conversationId: id })}
        style={styles.summary}
      >
        <PersonaEmblem personaId={personaId} size={52} />
        <View style={styles.texts}>
          <View style={styles.heading}>
            <ThemedText variant="label" style={{ color: colors.persona[personaId] }}>
              {t(`personas.${personaId}.name`)}
            </ThemedText>
            <ThemedText variant="caption" color="textSecondary">
              {details.filter(Boolean).join(' · ')}
            </ThemedText>
          </View>
          {conversation.isUnreadable ? (
            <UnreadableText />
          ) : (
            <ThemedText numberOfLines={2}>{conversation.title}</ThemedText>
          )}
        </View>
      </PressableScale>
      {canOfferReflection && <ReflectionButton conversation={conversation} />}
    </Card>
  );
});

function ReflectionButton({ conversation }: { conversation: ConversationSummary }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const openSuggestions = useReflectionOffer(conversation);
  return (
    openSuggestions && (
      <View style={[styles.footer, { borderColor: colors.border }]}>
        <Button
          variant="text"
          size="small"
          icon="feather"
          label={t('dialogue.list.endAndReflect')}
          onPress={openSuggestions}
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    paddingLeft: spacing.sm,
  },
  texts: { flex: 1, gap: spacing.xs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  footer: { borderTopWidth: 1 },
});
