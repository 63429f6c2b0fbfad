import type { Journal } from '@/features/backup/journalTables';
import { insertAssociationItem } from '@/storage/associationItemRepository';
import { insertAssociationSession } from '@/storage/associationSessionRepository';
import { insertConversation } from '@/storage/conversationRepository';
import { saveDraft } from '@/storage/draftRepository';
import { insertDream } from '@/storage/dreamRepository';
import type { Transaction } from '@/storage/JournalDatabase';
import { insertMemoryItem } from '@/storage/memoryItemRepository';
import { insertMessage } from '@/storage/messageRepository';
import { updateUserSettings, type UserSettings } from '@/storage/userRepository';

export interface JournalContents extends Journal {
  settings: Partial<UserSettings>;
}

/** Seeds a journal through the production repositories. */
export async function insertJournalContents(
  transaction: Transaction,
  contents: Partial<JournalContents>,
): Promise<void> {
  async function insertEntities<Entity>(
    insertEntity: (transaction: Transaction, entity: Entity) => Promise<void>,
    entities: Entity[] = [],
  ): Promise<void> {
    for (const entity of entities) {
      await insertEntity(transaction, entity);
    }
  }

  if (contents.settings) {
    await updateUserSettings(transaction, contents.settings);
  }
  await insertEntities(insertConversation, contents.conversations);
  await insertEntities(insertMessage, contents.messages);
  await insertEntities(insertDream, contents.dreams);
  await insertEntities(insertAssociationSession, contents.associationSessions);
  await insertEntities(insertAssociationItem, contents.associationItems);
  await insertEntities(insertMemoryItem, contents.memoryItems);
  await insertEntities(saveDraft, contents.drafts);
}
