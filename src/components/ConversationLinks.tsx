import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useTranslation } from '@/i18n';
import { useSourceConversationsQuery } from '@/queries/conversations';

import { ActionRow } from './controls/ActionRow';
import { RowGroup } from './layout/RowGroup';

interface ConversationLinksProps {
  sourceId: string;
  heading: string;
}

/** Links to the conversations that were started from `sourceId`, if there are any. */
export function ConversationLinks({ sourceId, heading }: ConversationLinksProps): ReactNode {
  const { t, formatDate } = useTranslation();
  const navigation = useNavigation();
  const { data: conversations = [] } = useSourceConversationsQuery(sourceId);
  if (conversations.length === 0) {
    return null;
  }
  return (
    <RowGroup title={heading}>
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
