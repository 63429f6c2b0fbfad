import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ActionRow, RowGroup } from '@/components';
import { useTranslation } from '@/i18n';
import { useSourceConversationsQuery } from '@/queries/conversations';

export function ConversationLinks({ dreamId }: { dreamId: string }): ReactNode {
  const { t, formatDate } = useTranslation();
  const navigation = useNavigation();
  const { data: conversations = [] } = useSourceConversationsQuery(dreamId);
  if (conversations.length === 0) {
    return null;
  }
  return (
    <RowGroup title={t('dreams.conversation.links')}>
      {conversations.map(({ id, personaId, title, startedAt, isUnreadable }) => (
        <ActionRow
          key={id}
          label={`${t(`personas.${personaId}.name`)} · ${formatDate(new Date(startedAt), 'date')}`}
          description={isUnreadable ? t('common.unreadable') : title || undefined}
          onPress={() => navigation.navigate('Conversation', { conversationId: id }, { pop: true })}
        />
      ))}
    </RowGroup>
  );
}
