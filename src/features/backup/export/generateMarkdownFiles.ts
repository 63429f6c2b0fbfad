import { getDreamTitle } from '@/features/dreams/getDreamTitle';
import type { Localization } from '@/i18n';
import type { Message } from '@/types/entities';
import { toCalendarDate } from '@/utils/dates';

import type { Journal } from '../journalTables';
import { createPathAllocator } from './createPathAllocator';
import { renderConversation, renderDream } from './renderMarkdown';

/** Yields one file for each conversation and each dream. */
export function* generateMarkdownFiles(
  { conversations, messages, dreams }: Journal,
  localization: Localization,
): Generator<{ path: string; text: string }> {
  const threads = new Map<string, Message[]>(conversations.map(({ id }) => [id, []]));
  for (const message of messages) {
    threads.get(message.conversationId)?.push(message);
  }

  const allocateConversationPath = createPathAllocator('conversations');
  for (const conversation of conversations) {
    const thread = (threads.get(conversation.id) ?? []).sort(compareMessages);
    const date = toCalendarDate(new Date(conversation.startedAt));
    yield {
      path: allocateConversationPath(date, conversation.title),
      text: renderConversation(conversation, thread, localization),
    };
  }

  const allocateDreamPath = createPathAllocator('dreams');
  for (const dream of dreams) {
    yield {
      path: allocateDreamPath(dream.dreamDate, getDreamTitle(dream)),
      text: renderDream(dream, localization),
    };
  }
}

function compareMessages(first: Message, second: Message): number {
  return first.sequence - second.sequence || (first.id < second.id ? -1 : 1);
}
