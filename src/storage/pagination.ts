import type { FieldCodec, SqlValue } from '@/types/database';

import type { Transaction } from './JournalDatabase';
import { buildPlaceholders } from './rows';

const DEFAULT_PAGE_SIZE = 30;

/** The sort column values of the last row of the previous page. */
export type Cursor = SqlValue[];

export interface PageRequest {
  cursor: Cursor | null;
  pageSize?: number;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: Cursor | null;
}

interface PageQuery<Row, Item> {
  table: string;
  /** The select list, which must include `sortColumns`. All columns by default. */
  columns?: string;
  filter?: { condition: string; parameters: SqlValue[] };
  /** Sorted descending. They must match an index and end with a unique column. */
  sortColumns: (keyof Row & string)[];
  decodeRow: (codec: FieldCodec, row: Row) => Promise<Item> | Item;
}

/** Reads one page by keyset pagination, so its cost does not depend on the table's size. */
export async function selectPage<Row extends Record<keyof Row, SqlValue>, Item>(
  { connection, codec }: Transaction,
  { table, columns = '*', filter, sortColumns, decodeRow }: PageQuery<Row, Item>,
  { cursor, pageSize = DEFAULT_PAGE_SIZE }: PageRequest,
): Promise<Page<Item>> {
  const cursorCondition = cursor && `(${sortColumns.join(', ')}) < (${buildPlaceholders(cursor)})`;
  // One extra row shows whether another page follows.
  const rows = await connection.getAllAsync<Row>(
    `SELECT ${columns} FROM ${table}
     WHERE (${filter?.condition ?? 'TRUE'}) AND ${cursorCondition ?? 'TRUE'}
     ORDER BY ${sortColumns.map((column) => `${column} DESC`).join(', ')}
     LIMIT ?`,
    [...(filter?.parameters ?? []), ...(cursor ?? []), pageSize + 1],
  );
  const cursorRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  return {
    items: await Promise.all(rows.slice(0, pageSize).map((row) => decodeRow(codec, row))),
    nextCursor: cursorRow ? sortColumns.map((column) => cursorRow[column]) : null,
  };
}
