import { listAssociationItems } from '@/storage/associationItemRepository';
import { listAssociationSessions } from '@/storage/associationSessionRepository';
import { listConversations } from '@/storage/conversationRepository';
import { listDrafts } from '@/storage/draftRepository';
import { listDreams } from '@/storage/dreamRepository';
import type { Transaction } from '@/storage/JournalDatabase';
import { listMemoryItems } from '@/storage/memoryItemRepository';
import { listMessages } from '@/storage/messageRepository';
import type { Page, PageRequest } from '@/storage/pagination';
import type {
  AssociationItem,
  AssociationSession,
  Conversation,
  Draft,
  Dream,
  MemoryItem,
  Message,
} from '@/types/entities';

export interface TableEntities {
  conversations: Conversation;
  messages: Message;
  dreams: Dream;
  associationSessions: AssociationSession;
  associationItems: AssociationItem;
  memoryItems: MemoryItem;
  drafts: Draft;
}

export type TableName = keyof TableEntities;

export type Journal = { [Name in TableName]: TableEntities[Name][] };

interface JournalTable<Entity> {
  listEntities(
    transaction: Transaction,
    request: PageRequest,
  ): Promise<Page<Entity & { isUnreadable?: boolean }>>;
  /** Two entities with one key are versions of the same row. */
  getKey(entity: Entity): string;
}

function getId({ id }: { id: string }): string {
  return id;
}

async function listItemsOfSessionPage(
  transaction: Transaction,
  request: PageRequest,
): Promise<Page<AssociationItem>> {
  const { items: sessions, nextCursor } = await listAssociationSessions(transaction, request);
  const items = await Promise.all(sessions.map(({ id }) => listAssociationItems(transaction, id)));
  return { items: items.flat(), nextCursor };
}

/** Each table comes after the tables that it refers to. */
export const JOURNAL_TABLES: { [Name in TableName]: JournalTable<TableEntities[Name]> } = {
  conversations: { listEntities: listConversations, getKey: getId },
  messages: { listEntities: listMessages, getKey: getId },
  dreams: { listEntities: listDreams, getKey: getId },
  associationSessions: { listEntities: listAssociationSessions, getKey: getId },
  associationItems: {
    listEntities: listItemsOfSessionPage,
    // A test that was finished on two phones has two IDs for the same word.
    getKey: ({ sessionId, index }) => `${sessionId}/${index}`,
  },
  memoryItems: { listEntities: listMemoryItems, getKey: getId },
  drafts: {
    listEntities: async (transaction) => ({
      items: await listDrafts(transaction),
      nextCursor: null,
    }),
    getKey: ({ kind, ownerId }) => `${kind}/${ownerId}`,
  },
};

export const TABLE_NAMES = Object.keys(JOURNAL_TABLES) as TableName[];

export function createEmptyJournal(): Journal {
  return {
    conversations: [],
    messages: [],
    dreams: [],
    associationSessions: [],
    associationItems: [],
    memoryItems: [],
    drafts: [],
  };
}

export function countEntities(journal: Journal): number {
  return TABLE_NAMES.reduce((count, table) => count + journal[table].length, 0);
}

export function addEntity<Name extends TableName>(
  journal: Journal,
  table: Name,
  entity: TableEntities[Name],
): void {
  journal[table].push(entity);
}

/** Returns a key that is unique in `table`. */
export function getEntityKey<Name extends TableName>(
  table: Name,
  entity: TableEntities[Name],
): string {
  return JOURNAL_TABLES[table].getKey(entity);
}
