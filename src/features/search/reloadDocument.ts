import { listAssociationItems } from '@/storage/associationItemRepository';
import { getAssociationSession } from '@/storage/associationSessionRepository';
import { getDream } from '@/storage/dreamRepository';
import type { Transaction } from '@/storage/JournalDatabase';
import { getMemoryItem } from '@/storage/memoryItemRepository';
import { getMessage } from '@/storage/messageRepository';

import {
  buildAssociationItemDocument,
  buildDreamDocuments,
  buildMemoryItemDocument,
  buildMessageDocument,
  type SearchDocument,
} from './searchDocuments';

/** Returns the current version of a document, or null if its row has been deleted. */
export async function reloadDocument(
  transaction: Transaction,
  { kind, id, ownerId }: SearchDocument,
): Promise<SearchDocument | null> {
  switch (kind) {
    case 'dream':
    case 'interpretation': {
      const dream = await getDream(transaction, id);
      const documents = dream ? buildDreamDocuments(dream) : [];
      return documents.find((document) => document.kind === kind) ?? null;
    }
    case 'message': {
      const message = await getMessage(transaction, id);
      return message && buildMessageDocument(message);
    }
    case 'associationItem': {
      const session = await getAssociationSession(transaction, ownerId);
      const items = await listAssociationItems(transaction, ownerId);
      const item = items.find((candidate) => candidate.id === id);
      return session && item ? buildAssociationItemDocument(session, item) : null;
    }
    case 'memoryItem': {
      const item = await getMemoryItem(transaction, id);
      return item && buildMemoryItemDocument(item);
    }
  }
}
