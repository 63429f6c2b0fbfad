import type { AssociationSession } from '@/types/entities';

import type { Transaction } from './JournalDatabase';
import { selectPage, type Page, type PageRequest } from './pagination';
import { insertRow, type Row } from './rows';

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
