import type { Journal, TableName } from '../journalTables';
import { ArchiveError } from './ArchiveError';

/** Throws an `ArchiveError` if a message or an association item has no parent in `journal`. */
export function checkReferences(journal: Journal): void {
  const conversationIds = journal.messages.map(({ conversationId }) => conversationId);
  checkParentIds('messages', conversationIds, journal.conversations);

  const sessionIds = journal.associationItems.map(({ sessionId }) => sessionId);
  checkParentIds('associationItems', sessionIds, journal.associationSessions);
}

function checkParentIds(table: TableName, parentIds: string[], parents: { id: string }[]): void {
  const knownIds = new Set(parents.map(({ id }) => id));
  const index = parentIds.findIndex((id) => !knownIds.has(id));
  if (index !== -1) {
    throw new ArchiveError('missingParent', `${table}[${index}]`);
  }
}
