import type { JournalContents } from '../insertJournalContents';
import { buildSampleAssociationTests } from './associationTests';
import { buildSampleConversations } from './conversations';
import { buildSampleDreams } from './dreams';
import { buildSampleMemoryItems } from './memoryItems';

/** Returns five months of a fictional person's journal, model-written, ending the day before `now`. */
export function buildSampleJournal(now: Date): JournalContents {
  const conversations = buildSampleConversations(now);
  const associationTests = buildSampleAssociationTests(now);
  return {
    settings: { memoryEnabled: true },
    dreams: buildSampleDreams(now),
    conversations: conversations.map(({ conversation }) => conversation),
    messages: conversations.flatMap(({ messages }) => messages),
    associationSessions: associationTests.map(({ session }) => session),
    associationItems: associationTests.flatMap(({ items }) => items),
    memoryItems: buildSampleMemoryItems(now),
    drafts: [],
  };
}
