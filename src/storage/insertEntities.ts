import type { FieldCodec } from '@/types/database';

import { ENCODED_COLUMNS } from './encodedColumns';
import type { Transaction } from './JournalDatabase';
import { insertRows, type Columns } from './rows';

/**
 * Stores `entities` as their repository would, but in one statement, because each statement costs
 * several calls into native code. SQLite allows a statement 32,766 values.
 */
export async function insertEntities(
  { connection, codec }: Transaction,
  table: string,
  entities: object[],
): Promise<void> {
  const rows = await Promise.all(entities.map((entity) => encodeEntity(codec, table, entity)));
  await insertRows(connection, table, rows);
}

async function encodeEntity(codec: FieldCodec, table: string, entity: object): Promise<Columns> {
  const row: Columns = { ...entity };
  for (const column of ENCODED_COLUMNS[table] ?? []) {
    const value = row[column];
    if (value !== null) {
      row[column] = await codec.encode(typeof value === 'string' ? value : JSON.stringify(value));
    }
  }
  return row;
}
