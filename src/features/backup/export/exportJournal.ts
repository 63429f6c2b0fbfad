import JSZip from 'jszip';

import type { Localization } from '@/i18n';
import type { JournalDatabase, Transaction } from '@/storage/JournalDatabase';
import { getUserSettings } from '@/storage/userRepository';
import type { Account } from '@/types/api';
import { getCurrentInstant } from '@/utils/dates';

import { JOURNAL_FILE_NAME } from '../archive/archiveFormat';
import { collectStream } from '../archive/collectStream';
import { addEntity, createEmptyJournal, getEntityKey, type Journal } from '../journalTables';
import { scaleProgress, yieldToEventLoop, type ProgressListener } from '../progress';
import { scanJournal } from '../scanJournal';
import { generateMarkdownFiles } from './generateMarkdownFiles';
import { rebuildDraftOwners } from './rebuildDraftOwners';
import { serializeJournalFile } from './serializeJournalFile';

const FILES_PER_FRAME = 100;

interface ExportOptions {
  account: Pick<Account, 'id' | 'email' | 'birthYear' | 'createdAt' | 'entitlement'>;
  localization: Localization;
  onProgress?: ProgressListener;
}

interface Snapshot {
  journal: Journal;
  memoryEnabled: boolean;
  unreadableRows: string[];
}

/** Builds the plaintext zip of everything in `database`. */
export async function exportJournal(
  database: JournalDatabase,
  { account, localization, onProgress }: ExportOptions,
): Promise<{ zipChunks: Uint8Array[]; unreadableRowCount: number }> {
  const { journal, memoryEnabled, unreadableRows } = await database.runTransaction((transaction) =>
    readSnapshot(transaction, scaleProgress(onProgress, 0, 0.4)),
  );
  const { id, email, birthYear, createdAt, entitlement } = account;
  const { locale } = localization;
  const user = { id, email, birthYear, locale, createdAt, entitlement, memoryEnabled };
  const metadata = { exportedAt: getCurrentInstant(), user, unreadableRows };

  const zip = new JSZip().file(JOURNAL_FILE_NAME, serializeJournalFile(journal, metadata));
  await addMarkdownFiles(zip, journal, localization, scaleProgress(onProgress, 0.45, 0.8));
  // DEFLATE in JavaScript is too slow on Hermes.
  const stream = zip.generateInternalStream({ type: 'uint8array', compression: 'STORE' });
  return {
    zipChunks: await collectStream(stream, scaleProgress(onProgress, 0.8, 1)),
    unreadableRowCount: unreadableRows.length,
  };
}

async function readSnapshot(
  transaction: Transaction,
  onProgress: ProgressListener,
): Promise<Snapshot> {
  const journal = createEmptyJournal();
  const omittedRows = createEmptyJournal();
  const unreadableRows: string[] = [];
  await scanJournal(
    transaction,
    (table, entity, isUnreadable) => {
      if (isUnreadable) {
        unreadableRows.push(`${table}/${getEntityKey(table, entity)}`);
      }
      // An unreadable conversation has lost only its title, and its messages need the row.
      const isOmitted = isUnreadable && table !== 'conversations';
      addEntity(isOmitted ? omittedRows : journal, table, entity);
    },
    onProgress,
  );
  rebuildDraftOwners(journal, omittedRows);
  const { memoryEnabled } = await getUserSettings(transaction);
  return { journal, memoryEnabled, unreadableRows };
}

async function addMarkdownFiles(
  zip: JSZip,
  journal: Journal,
  localization: Localization,
  onProgress: ProgressListener,
): Promise<void> {
  const encoder = new TextEncoder();
  const totalFileCount = journal.conversations.length + journal.dreams.length;
  let fileCount = 0;
  for (const { path, text } of generateMarkdownFiles(journal, localization)) {
    zip.file(path, encoder.encode(text));
    if (++fileCount % FILES_PER_FRAME === 0) {
      onProgress(fileCount / totalFileCount);
      await yieldToEventLoop();
    }
  }
}
