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

export type Columns = Record<string, SqlValue | boolean | undefined>;

export function insertRow(
  connection: SqlConnection,
  table: string,
  columns: Columns,
): Promise<void> {
  return insertRows(connection, table, [columns]);
}

/** Inserts `rows` in one statement. All must have the columns of the first. */
export async function insertRows(
  connection: SqlConnection,
  table: string,
  rows: Columns[],
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) {
    return;
  }
  const names = listDefinedNames(firstRow);
  const tuple = `(${buildPlaceholders(names)})`;
  await connection.runAsync(
    `INSERT INTO ${table} (${names.map((name) => `"${name}"`).join(', ')})
     VALUES ${rows.map(() => tuple).join(', ')}`,
    rows.flatMap((row) => listValues(row, names)),
  );
}

/** Sets the columns whose value is not undefined. Does nothing if no row has `id`. */
export async function updateRow(
  connection: SqlConnection,
  table: string,
  id: SqlValue,
  columns: Columns,
): Promise<void> {
  const names = listDefinedNames(columns);
  const assignments = names.map((name) => `"${name}" = ?`).join(', ');
  const values = listValues(columns, names);
  await connection.runAsync(`UPDATE ${table} SET ${assignments} WHERE id = ?`, [...values, id]);
}

export function buildPlaceholders(values: readonly unknown[]): string {
  return values.map(() => '?').join(', ');
}

function listDefinedNames(columns: Columns): string[] {
  return Object.keys(columns).filter((name) => columns[name] !== undefined);
}

function listValues(columns: Columns, names: string[]): SqlValue[] {
  return names.map((name) => {
    const value = columns[name] ?? null;
    return typeof value === 'boolean' ? Number(value) : value;
  });
}
