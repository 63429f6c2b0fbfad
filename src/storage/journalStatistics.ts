import type { Transaction } from './JournalDatabase';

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
