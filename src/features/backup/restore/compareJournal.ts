import type { Transaction } from '@/storage/JournalDatabase';

import {
  addEntity,
  createEmptyJournal,
  getEntityKey,
  TABLE_NAMES,
  type Journal,
  type TableEntities,
  type TableName,
} from '../journalTables';
import type { ProgressListener } from '../progress';
import { scanJournal } from '../scanJournal';

/** The rows of an export, grouped by how each relates to the phone's journal. */
export interface JournalComparison {
  missing: Journal;
  identical: Journal;
  /** The phone has another version of these rows, or an unreadable one. */
  differing: Journal;
}

interface ExportedRow {
  table: TableName;
  entity: TableEntities[TableName];
  group: keyof JournalComparison;
}

export async function compareJournal(
  transaction: Transaction,
  exportedJournal: Journal,
  onProgress: ProgressListener,
): Promise<JournalComparison> {
  const rows = new Map<string, ExportedRow>();
  for (const table of TABLE_NAMES) {
    for (const entity of exportedJournal[table]) {
      rows.set(getEntityKey(table, entity), { table, entity, group: 'missing' });
    }
  }

  await scanJournal(
    transaction,
    (table, entity, isUnreadable) => {
      const row = rows.get(getEntityKey(table, entity));
      if (row) {
        row.group = !isUnreadable && isDeepEqual(row.entity, entity) ? 'identical' : 'differing';
      }
    },
    onProgress,
  );

  const comparison = {
    missing: createEmptyJournal(),
    identical: createEmptyJournal(),
    differing: createEmptyJournal(),
  };
  for (const row of rows.values()) {
    const group = isMissingFromDifferingSession(row, comparison) ? 'differing' : row.group;
    addEntity(comparison[group], row.table, row.entity);
  }
  return comparison;
}

// The phone's unfinished session stays, and could never be finished if it gained every answer.
function isMissingFromDifferingSession(
  { entity, group }: ExportedRow,
  { differing }: JournalComparison,
): boolean {
  return (
    group === 'missing' &&
    'sessionId' in entity &&
    differing.associationSessions.some(({ id }) => id === entity.sessionId)
  );
}

function isDeepEqual(first: unknown, second: unknown): boolean {
  if (!isObject(first) || !isObject(second)) {
    return first === second;
  }
  const keys = Object.keys(first);
  return (
    keys.length === Object.keys(second).length &&
    keys.every((key) => isDeepEqual(first[key], second[key]))
  );
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}
