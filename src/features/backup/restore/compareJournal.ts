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

type Entity = TableEntities[TableName];

export async function compareJournal(
  transaction: Transaction,
  exportedJournal: Journal,
  onProgress: ProgressListener,
): Promise<JournalComparison> {
  // Entities leave these maps as the phone's version of each is found.
  const unmatchedEntities = new Map(
    TABLE_NAMES.map((table) => [table, indexEntities(table, exportedJournal[table])]),
  );
  const comparison = {
    missing: createEmptyJournal(),
    identical: createEmptyJournal(),
    differing: createEmptyJournal(),
  };

  await scanJournal(
    transaction,
    (table: TableName, storedEntity: Entity, isUnreadable: boolean) => {
      const key = getEntityKey(table, storedEntity);
      const entity = unmatchedEntities.get(table)?.get(key);
      if (entity) {
        const isIdentical = !isUnreadable && isDeepEqual(entity, storedEntity);
        addEntity(isIdentical ? comparison.identical : comparison.differing, table, entity);
        unmatchedEntities.get(table)?.delete(key);
      }
    },
    onProgress,
  );

  for (const [table, entities] of unmatchedEntities) {
    for (const entity of entities.values()) {
      const isDiffering = belongsToDifferingSession(entity, comparison);
      addEntity(isDiffering ? comparison.differing : comparison.missing, table, entity);
    }
  }
  return comparison;
}

function indexEntities(table: TableName, entities: Entity[]): Map<string, Entity> {
  const entitiesByKey = new Map<string, Entity>();
  entities.forEach((entity) => entitiesByKey.set(getEntityKey(table, entity), entity));
  return entitiesByKey;
}

// The phone's unfinished session stays, and could never be finished if it gained every answer.
function belongsToDifferingSession(entity: Entity, { differing }: JournalComparison): boolean {
  return (
    'sessionId' in entity && differing.associationSessions.some(({ id }) => id === entity.sessionId)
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
