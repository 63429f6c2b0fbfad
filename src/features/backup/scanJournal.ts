import type { Transaction } from '@/storage/JournalDatabase';
import { countRows } from '@/storage/journalStatistics';
import type { PageRequest } from '@/storage/pagination';

import { JOURNAL_TABLES, TABLE_NAMES, type TableEntities, type TableName } from './journalTables';
import type { ProgressListener } from './progress';

export const SCAN_PAGE_SIZE = 200;

type EntityVisitor = <Name extends TableName>(
  table: Name,
  entity: TableEntities[Name],
  isUnreadable: boolean,
) => void;

/** Calls `visitEntity` for every row of the journal, decoding one page at a time. */
export async function scanJournal(
  transaction: Transaction,
  visitEntity: EntityVisitor,
  onProgress: ProgressListener,
): Promise<void> {
  const totalRowCount = await countRows(transaction.connection, TABLE_NAMES);
  let visitedRowCount = 0;
  for (const table of TABLE_NAMES) {
    const request: PageRequest = { cursor: null, pageSize: SCAN_PAGE_SIZE };
    do {
      const { items, nextCursor } = await JOURNAL_TABLES[table].listEntities(transaction, request);
      for (const { isUnreadable = false, ...entity } of items) {
        visitEntity(table, entity, isUnreadable);
        onProgress(++visitedRowCount / totalRowCount);
      }
      request.cursor = nextCursor;
    } while (request.cursor !== null);
  }
}
