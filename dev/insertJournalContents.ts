import type { Journal } from '@/features/backup/journalTables';
import { insertAssociationItem } from '@/storage/associationItemRepository';
import { insertAssociationSession } from '@/storage/associationSessionRepository';
import { insertConversation } from '@/storage/conversationRepository';
import { saveDraft } from '@/storage/draftRepository';
import { insertDream } from '@/storage/dreamRepository';
import type { JournalDatabase, Transaction } from '@/storage/JournalDatabase';
import { insertMemoryItem } from '@/storage/memoryItemRepository';
import { insertMessage } from '@/storage/messageRepository';
import { openJournalDatabase } from '@/storage/openJournalDatabase';
import { updateUserSettings, type UserSettings } from '@/storage/userRepository';
import type { SqlConnection } from '@/types/database';

export interface JournalContents extends Journal {
  settings: Partial<UserSettings>;
}

/** Seeds a journal through the production repositories. */
export async function insertJournalContents(
  transaction: Transaction,
  contents: Partial<JournalContents>,
): Promise<void> {
  async function insertEachEntity<Entity>(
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
  await insertEachEntity(insertConversation, contents.conversations);
  await insertEachEntity(insertMessage, contents.messages);
  await insertEachEntity(insertDream, contents.dreams);
  await insertEachEntity(insertAssociationSession, contents.associationSessions);
  await insertEachEntity(insertAssociationItem, contents.associationItems);
  await insertEachEntity(insertMemoryItem, contents.memoryItems);
  await insertEachEntity(saveDraft, contents.drafts);
}

/** Migrates the database of `connection` and inserts `contents`. The connection stays open. */
export async function seedDatabase(
  connection: SqlConnection,
  contents: Partial<JournalContents>,
): Promise<JournalDatabase> {
  const database = await openJournalDatabase(connection);
  await database.runTransaction((transaction) => insertJournalContents(transaction, contents));
  return database;
}
