import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ActionRow, RowGroup } from '@/components';
import { SectionHeading } from '@/features/memory/SectionHeading';
import { useTranslation } from '@/i18n';
import { useSourceConversationsQuery } from '@/queries/conversations';

/** Links to the conversations that were started from the session's words. */
export function SessionConversations({ sessionId }: { sessionId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: conversations = [] } = useSourceConversationsQuery(sessionId);
  if (conversations.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading
        icon="message-circle"
        title={t('associationTest.result.conversationsTitle')}
      />
      <RowGroup>
        {conversations.map(({ id, personaId, title, isUnreadable }) => (
          <ActionRow
            key={id}
            label={t(`personas.${personaId}.name`)}
            description={isUnreadable ? t('common.unreadable') : title || undefined}
            onPress={() =>
              navigation.navigate('Conversation', { conversationId: id }, { pop: true })
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
