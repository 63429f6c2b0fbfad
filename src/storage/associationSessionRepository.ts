import type { AssociationSession } from '@/types/entities';

import type { Transaction } from './JournalDatabase';
import { selectPage, type Page, type PageRequest } from './pagination';
import { insertRow, updateRow, type Row } from './rows';

function decodeSession(row: Row<AssociationSession>): AssociationSession {
  return { ...row, completed: Boolean(row.completed) };
}

export function insertAssociationSession(
  { connection }: Transaction,
  session: AssociationSession,
): Promise<void> {
  return insertRow(connection, 'associationSessions', { ...session });
}

export async function getAssociationSession(
  { connection }: Transaction,
  id: string,
): Promise<AssociationSession | null> {
  const row = await connection.getFirstAsync<Row<AssociationSession>>(
    'SELECT * FROM associationSessions WHERE id = ?',
    [id],
  );
  return row && decodeSession(row);
}

export function listAssociationSessions(
  transaction: Transaction,
  request: PageRequest,
): Promise<Page<AssociationSession>> {
  return selectPage<Row<AssociationSession>, AssociationSession>(
    transaction,
    {
      table: 'associationSessions',
      sortColumns: ['startedAt', 'id'],
      decodeRow: (_codec, row) => decodeSession(row),
    },
    request,
  );
}

export async function getUnfinishedAssociationSession({
  connection,
}: Transaction): Promise<AssociationSession | null> {
  const row = await connection.getFirstAsync<Row<AssociationSession>>(
    'SELECT * FROM associationSessions WHERE NOT completed ORDER BY startedAt DESC LIMIT 1',
    [],
  );
  return row && decodeSession(row);
}

/** Lists each `wordListVersion` that a session has used, least recently used first. */
export async function listUsedWordListVersions({ connection }: Transaction): Promise<string[]> {
  const rows = await connection.getAllAsync<Pick<AssociationSession, 'wordListVersion'>>(
    `SELECT wordListVersion FROM associationSessions
     GROUP BY wordListVersion ORDER BY MAX(startedAt)`,
    [],
  );
  return rows.map(({ wordListVersion }) => wordListVersion);
}

export function completeAssociationSession({ connection }: Transaction, id: string): Promise<void> {
  return updateRow(connection, 'associationSessions', id, { completed: true });
}

/** The session's items and their drafts are deleted with it. */
export async function deleteAssociationSession(
  { connection }: Transaction,
  id: string,
): Promise<void> {
  await connection.runAsync('DELETE FROM associationSessions WHERE id = ?', [id]);
}
