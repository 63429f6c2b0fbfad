import { buildConversationTitle } from '@/storage/conversationSummaries';
import type { Conversation, Message, PersonaId } from '@/types/entities';

import entries from './conversations.json';
import { getSampleId, getSampleInstant } from './sampleValues';

const START_HOUR = 21;

type Entry = (typeof entries)[number];
type MessageContent = Pick<Message, 'role' | 'personaId' | 'body' | 'systemEvent'>;

interface SampleConversation {
  conversation: Conversation;
  messages: Message[];
}

export function buildSampleConversations(now: Date): SampleConversation[] {
  return entries.map((entry) => {
    const { daysAgo, dreamDaysAgo, status, turns } = entry;
    const id = getSampleId('conversation', daysAgo);
    const messages = listMessageContents(entry).map((content, index): Message => ({
      ...content,
      id: getSampleId('message', daysAgo * 100 + index),
      conversationId: id,
      sequence: index + 1,
      deliveryStatus: 'sent',
      safetyFlag: false,
      createdAt: getSampleInstant(now, daysAgo, START_HOUR, index),
    }));
    const updatedAt = getSampleInstant(now, daysAgo, START_HOUR, messages.length - 1);
    const conversation: Conversation = {
      id,
      personaId: turns.at(-1)?.personaId as PersonaId,
      systemPromptKey: dreamDaysAgo ? 'dream' : 'dialogue',
      sourceId: dreamDaysAgo ? getSampleId('dream', dreamDaysAgo) : null,
      status: status as Conversation['status'],
      title: buildConversationTitle(turns[0]?.message ?? ''),
      startedAt: getSampleInstant(now, daysAgo, START_HOUR),
      updatedAt,
      endedAt: status === 'ended' ? updatedAt : null,
    };
    return { conversation, messages };
  });
}

function listMessageContents({ turns, status }: Entry): MessageContent[] {
  const contents: MessageContent[] = [];
  for (const turn of turns) {
    const personaId = turn.personaId as PersonaId;
    const previousReply = contents.at(-1);
    if (previousReply && previousReply.personaId !== personaId) {
      contents.push({ role: 'system', personaId, body: '', systemEvent: 'personaSwitch' });
    }
    contents.push(
      { role: 'user', personaId: null, body: turn.message, systemEvent: null },
      { role: 'persona', personaId, body: turn.reply, systemEvent: null },
    );
  }
  if (status === 'ended') {
    contents.push({ role: 'system', personaId: null, body: '', systemEvent: 'closing' });
  }
  return contents;
}
