import { saveDraft } from '@/storage/draftRepository';
import { insertEntities } from '@/storage/insertEntities';
import type { JournalDatabase, Transaction } from '@/storage/JournalDatabase';

import { extractJournalFile } from '../archive/extractJournalFile';
import { parseJournalFile } from '../archive/parseJournalFile';
import { countEntities, TABLE_NAMES, type Journal } from '../journalTables';
import { scaleProgress, type ProgressListener } from '../progress';
import { compareJournal, type JournalComparison } from './compareJournal';
import { selectRestoredRows } from './selectRestoredRows';

const INSERT_PAGE_SIZE = 100;

export interface RestorePreview {
  exportedJournal: Journal;
  comparison: JournalComparison;
}

/** Validates a zip and compares it with `database`, without writing. Throws an `ArchiveError`. */
export async function previewRestore(
  database: JournalDatabase,
  zipBytes: Uint8Array,
  onProgress?: ProgressListener,
): Promise<RestorePreview> {
  const chunks = await extractJournalFile(zipBytes, scaleProgress(onProgress, 0, 0.2));
  const exportedJournal = await parseJournalFile(chunks, scaleProgress(onProgress, 0.2, 0.7));
  const comparison = await database.runTransaction((transaction) =>
    compareJournal(transaction, exportedJournal, scaleProgress(onProgress, 0.8, 1)),
  );
  return { exportedJournal, comparison };
}

/** Inserts the missing rows in one transaction. The result's `missing` holds the inserted rows. */
export function restoreJournal(
  database: JournalDatabase,
  exportedJournal: Journal,
  selectedMemoryItemIds: ReadonlySet<string>,
  onProgress?: ProgressListener,
): Promise<JournalComparison> {
  const onCompareProgress = scaleProgress(onProgress, 0, 0.2);
  const onInsertProgress = scaleProgress(onProgress, 0.2, 1);
  return database.runTransaction(async (transaction) => {
    // A reply or a draft may have been stored since the preview.
    const comparison = await compareJournal(transaction, exportedJournal, onCompareProgress);
    const restoredRows = selectRestoredRows(comparison.missing, selectedMemoryItemIds);
    await insertJournal(transaction, restoredRows, onInsertProgress);
    return { ...comparison, missing: restoredRows };
  });
}

async function insertJournal(
  transaction: Transaction,
  journal: Journal,
  onProgress: ProgressListener,
): Promise<void> {
  const totalRowCount = countEntities(journal);
  let insertedRowCount = 0;
  for (const table of TABLE_NAMES.filter((name) => name !== 'drafts')) {
    for (let index = 0; index < journal[table].length; index += INSERT_PAGE_SIZE) {
      const entities = journal[table].slice(index, index + INSERT_PAGE_SIZE);
      await insertEntities(transaction, table, entities);
      insertedRowCount += entities.length;
      onProgress(insertedRowCount / totalRowCount);
    }
  }
  // One by one, because saveDraft skips a draft whose owner was not restored.
  for (const draft of journal.drafts) {
    await saveDraft(transaction, draft);
    onProgress(++insertedRowCount / totalRowCount);
  }
}
