import type { JournalDatabase } from '@/storage/JournalDatabase';
import { createRequiredContext } from '@/utils/createRequiredContext';

export interface ActiveDatabase {
  journalId: string;
  database: JournalDatabase;
  /** Deletes the journal from this phone. An empty one opens, unless `shouldSignOut`. */
  eraseJournal(options: { shouldSignOut: boolean }): Promise<void>;
}

export const [DatabaseContext, useActiveDatabase] =
  createRequiredContext<ActiveDatabase>('DatabaseContext');

export function useDatabase(): JournalDatabase {
  return useActiveDatabase().database;
}
