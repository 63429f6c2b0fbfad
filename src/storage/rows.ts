// Statement builders. Table and column names come from repository code; values are always bound.

import type { SqlConnection, SqlValue } from '@/types/database';

/** An entity's columns as SQLite returns them: booleans as 0 or 1, and objects as JSON text. */
export type Row<Entity> = {
  [Column in keyof Entity]: Entity[Column] extends boolean
    ? number
    : Entity[Column] extends object
      ? string
      : Entity[Column];
};

type Columns = Record<string, SqlValue | boolean | undefined>;

export async function insertRow(
  connection: SqlConnection,
  table: string,
  columns: Columns,
): Promise<void> {
  const { names, values } = splitColumns(columns);
  await connection.runAsync(
    `INSERT INTO ${table} (${names.join(', ')}) VALUES (${buildPlaceholders(values)})`,
    values,
  );
}

/** Sets the columns whose value is not undefined. Does nothing if no row has `id`. */
export async function updateRow(
  connection: SqlConnection,
  table: string,
  id: SqlValue,
  columns: Columns,
): Promise<void> {
  const { names, values } = splitColumns(columns);
  const assignments = names.map((name) => `${name} = ?`).join(', ');
  await connection.runAsync(`UPDATE ${table} SET ${assignments} WHERE id = ?`, [...values, id]);
}

export function buildPlaceholders(values: readonly unknown[]): string {
  return values.map(() => '?').join(', ');
}

function splitColumns(columns: Columns): { names: string[]; values: SqlValue[] } {
  const names: string[] = [];
  const values: SqlValue[] = [];
  for (const [name, value] of Object.entries(columns)) {
    if (value !== undefined) {
      names.push(`"${name}"`);
      values.push(typeof value === 'boolean' ? Number(value) : value);
    }
  }
  return { names, values };
}
