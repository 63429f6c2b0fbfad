import { addMinutes } from 'date-fns/addMinutes';

import {
  buildAssociationItem,
  buildAssociationSession,
  buildConversation,
  buildDream,
  buildMemoryItem,
  buildMessage,
} from '@dev/factories';

/** One match for "lantern" of each kind. From newest to oldest: message, dream, memory, word. */
export function buildLanternJournal() {
  const conversation = buildConversation();
  const session = buildAssociationSession({ startedAt: '2026-03-01T12:00:00.000Z' });
  return {
    conversations: [conversation],
    messages: [
      buildMessage({
        conversationId: conversation.id,
        body: 'Who carries the lantern?',
        createdAt: '2026-03-20T12:00:00.000Z',
      }),
    ],
    dreams: [
      buildDream({
        title: 'The cellar',
        dreamDate: '2026-03-15',
        narrative: 'A lantern hung above the stairs.',
        interpretation: 'Perhaps the **lantern** is your attention.',
        interpretedAt: '2026-03-15T12:00:00.000Z',
      }),
    ],
    memoryItems: [
      buildMemoryItem({ text: 'Keeping a lantern lit', updatedAt: '2026-03-10T12:00:00.000Z' }),
    ],
    associationSessions: [session],
    associationItems: [
      buildAssociationItem({ sessionId: session.id, stimulus: 'lamp', response: 'old lantern' }),
    ],
  };
}

/** One conversation whose messages have `bodies`, given newest first. */
export function buildMessageJournal(bodies: string[]) {
  const conversation = buildConversation();
  const messages = [...bodies].reverse().map((body, index) =>
    buildMessage({
      conversationId: conversation.id,
      body,
      createdAt: addMinutes(conversation.startedAt, index).toISOString(),
    }),
  );
  return { conversations: [conversation], messages };
}
