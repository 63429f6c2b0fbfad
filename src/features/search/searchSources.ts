import { listAssociationItems } from '@/storage/associationItemRepository';
import { listAssociationSessions } from '@/storage/associationSessionRepository';
import { listDreams } from '@/storage/dreamRepository';
import type { Transaction } from '@/storage/JournalDatabase';
import { listMemoryItems } from '@/storage/memoryItemRepository';
import { listMessages } from '@/storage/messageRepository';
import type { Cursor, Page } from '@/storage/pagination';

import {
  buildAssociationItemDocument,
  buildDreamDocuments,
  buildMemoryItemDocument,
  buildMessageDocument,
  type SearchDocument,
  type SearchKind,
} from './searchDocuments';

export interface SearchSource {
  table: string;
  kinds: SearchKind[];
  /** Reads rows newest first. Each item of the page holds the documents of one row. */
  readPage(transaction: Transaction, cursor: Cursor | null): Promise<Page<SearchDocument[]>>;
}

// A page is decrypted and matched without yielding, so each holds only 100 to 200 values.
export const SEARCH_SOURCES: SearchSource[] = [
  {
    table: 'dreams',
    kinds: ['dream', 'interpretation'],
    async readPage(transaction, cursor) {
      const page = await listDreams(transaction, { cursor, pageSize: 20 });
      return { ...page, items: page.items.map(buildDreamDocuments) };
    },
  },
  {
    table: 'messages',
    kinds: ['message'],
    async readPage(transaction, cursor) {
      const page = await listMessages(transaction, { cursor, pageSize: 100 });
      return { ...page, items: page.items.map((message) => [buildMessageDocument(message)]) };
    },
  },
  {
    table: 'associationSessions',
    kinds: ['associationItem'],
    async readPage(transaction, cursor) {
      const page = await listAssociationSessions(transaction, { cursor, pageSize: 3 });
      const items: SearchDocument[][] = [];
      for (const session of page.items) {
        // An unfinished session has no result screen to open.
        const answers = session.completed
          ? await listAssociationItems(transaction, session.id)
          : [];
        items.push(answers.map((answer) => buildAssociationItemDocument(session, answer)));
      }
      return { ...page, items };
    },
  },
  {
    table: 'memoryItems',
    kinds: ['memoryItem'],
    async readPage(transaction, cursor) {
      const page = await listMemoryItems(transaction, { cursor, pageSize: 100 });
      return { ...page, items: page.items.map((item) => [buildMemoryItemDocument(item)]) };
    },
  },
];
