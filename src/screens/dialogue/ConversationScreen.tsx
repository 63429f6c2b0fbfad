import type { ReactNode } from 'react';

import { QueryBoundary, Screen } from '@/components';
import { ConversationMenuButton } from '@/features/dialogue/ConversationMenuButton';
import { ConversationThread } from '@/features/dialogue/ConversationThread';
import { PersonaChip } from '@/features/dialogue/personas/PersonaChip';
import { CrisisButton } from '@/features/safety/CrisisButton';
import type { RouteProps } from '@/navigation/routes';
import { useConversationQuery } from '@/queries/conversations';

export function ConversationScreen({ navigation, route }: RouteProps<'Conversation'>): ReactNode {
  const { conversationId, messageId } = route.params;
  const query = useConversationQuery(conversationId);
  return (
    <Screen
      tint={query.data?.personaId}
      title={query.data && <PersonaChip conversation={query.data} />}
      onBack={navigation.goBack}
      actions={
        <>
          {query.data && <ConversationMenuButton conversation={query.data} />}
          <CrisisButton />
        </>
      }
    >
      <QueryBoundary query={query}>
        {(conversation) => (
          <ConversationThread
            key={`${conversationId}:${messageId}`}
            conversation={conversation}
            highlightedMessageId={messageId}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
