import type { FieldCodec, SqlConnection, SqlValue } from '@/types/database';

import { ENCODED_COLUMNS } from './encodedColumns';
import { decodeOrNull, identityCodec, UNREADABLE_VALUE } from './fieldCodec';
import type { JournalDatabase } from './JournalDatabase';
import type { JournalKey } from './journalKey';
import { countRows } from './journalStatistics';
import { buildPlaceholders } from './rows';
import { saveKeyRecord } from './securityRepository';

export const REKEY_PAGE_SIZE = 200;

/** `values` are in the order of the table's `ENCODED_COLUMNS`. */
interface EncodedRow {
  rowId: number;
  values: SqlValue[];
}

/**
 * Rewrites every text under `nextKey`, or as plaintext if it is null, in one transaction.
 * If it rejects, the journal is unchanged. `onProgress` receives a fraction after each page.
 */
export async function rekeyJournal(
  database: JournalDatabase,
  nextKey: JournalKey | null,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const nextCodec = nextKey?.codec ?? identityCodec;
  await database.runCodecChange(nextCodec, async (transaction) => {
    const { connection, codec } = transaction;
    const totalRowCount = await countRows(connection, Object.keys(ENCODED_COLUMNS));
    let finishedRowCount = 0;
    for (const [table, columns] of Object.entries(ENCODED_COLUMNS)) {
      let rows = await readPage(connection, table, columns);
      while (rows.length > 0) {
        const nextRows = await Promise.all(rows.map((row) => recodeRow(row, codec, nextCodec)));
        await writePage(connection, table, columns, nextRows);
        finishedRowCount += rows.length;
        onProgress?.(finishedRowCount / totalRowCount);
        rows = await readPage(connection, table, columns, rows.at(-1)?.rowId);
      }
    }
    await saveKeyRecord(transaction, nextKey?.record ?? null);
  });
  await database.attemptVacuum();
}

async function readPage(
  connection: SqlConnection,
  table: string,
  columns: string[],
  previousRowId = 0,
): Promise<EncodedRow[]> {
  const rows = await connection.getAllAsync<{ rowId: number } & Record<string, SqlValue>>(
    `SELECT rowid AS rowId, ${columns.join(', ')} FROM ${table}
     WHERE rowid > ? ORDER BY rowid LIMIT ?`,
    [previousRowId, REKEY_PAGE_SIZE],
  );
  return rows.map((row) => ({
    rowId: row.rowId,
    values: columns.map((column) => row[column] ?? null),
  }));
}

async function recodeRow(
  { rowId, values }: EncodedRow,
  codec: FieldCodec,
  nextCodec: FieldCodec,
): Promise<EncodedRow> {
  async function recodeValue(value: SqlValue): Promise<SqlValue> {
    if (value === null) {
      return null;
    }
    const text = await decodeOrNull(codec, String(value));
    return text === null ? UNREADABLE_VALUE : nextCodec.encode(text);
  }
  return { rowId, values: await Promise.all(values.map(recodeValue)) };
}

// One statement for the page, because each statement costs several calls into native code.
async function writePage(
  connection: SqlConnection,
  table: string,
  columns: string[],
  rows: EncodedRow[],
): Promise<void> {
  const tuples = rows.map(({ values }) => `(?, ${buildPlaceholders(values)})`);
  await connection.runAsync(
    `WITH page (targetRowId, ${columns.join(', ')}) AS (VALUES ${tuples.join(', ')})
     UPDATE ${table} SET ${columns.map((column) => `${column} = page.${column}`).join(', ')}
     FROM page WHERE ${table}.rowid = page.targetRowId`,
    rows.flatMap(({ rowId, values }) => [rowId, ...values]),
  );
}
