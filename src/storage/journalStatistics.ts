import type { SqlConnection } from '@/types/database';

import type { Transaction } from './JournalDatabase';

/** Returns the total number of rows in `tables`. */
export async function countRows(connection: SqlConnection, tables: string[]): Promise<number> {
  const counts = tables.map((table) => `(SELECT COUNT(*) FROM ${table})`);
  const row = await connection.getFirstAsync<{ rowCount: number }>(
    `SELECT ${counts.join(' + ')} AS rowCount`,
    [],
  );
  return row?.rowCount ?? 0;
}

/** An upper bound, since deleted rows still count. Unlike COUNT(*), it does not scan `table`. */
export async function estimateRowCount(
  { connection }: Transaction,
  table: string,
): Promise<number> {
  const row = await connection.getFirstAsync<{ maxRowId: number | null }>(
    `SELECT MAX(rowid) AS maxRowId FROM ${table}`,
    [],
  );
  return row?.maxRowId ?? 0;
}

/** Returns the number of rows inserted, updated or deleted since the connection was opened. */
export async function getChangeCount({ connection }: Transaction): Promise<number> {
  const row = await connection.getFirstAsync<{ changeCount: number }>(
    'SELECT total_changes() AS changeCount',
    [],
  );
  return row?.changeCount ?? 0;
}
