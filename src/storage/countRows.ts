import type { SqlConnection } from '@/types/database';

/** Returns the total number of rows in `tables`. */
export async function countRows(connection: SqlConnection, tables: string[]): Promise<number> {
  const counts = tables.map((table) => `(SELECT COUNT(*) FROM ${table})`);
  const row = await connection.getFirstAsync<{ rowCount: number }>(
    `SELECT ${counts.join(' + ')} AS rowCount`,
    [],
  );
  return row?.rowCount ?? 0;
}
