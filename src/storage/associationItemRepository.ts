import type { FieldCodec } from '@/types/database';
import type { AssociationItem, Stored } from '@/types/entities';

import { decodeTexts } from './fieldCodec';
import type { Transaction } from './JournalDatabase';
import { buildPlaceholders, insertRow, updateRow, type Row } from './rows';

async function decodeItem(
  codec: FieldCodec,
  row: Row<AssociationItem>,
): Promise<Stored<AssociationItem>> {
  const texts = await decodeTexts(
    async () => ({
      stimulus: await codec.decode(row.stimulus),
      response: await codec.decode(row.response),
      note: await codec.decode(row.note),
    }),
    { stimulus: '', response: '', note: '' },
  );
  return { ...row, ...texts, flagged: Boolean(row.flagged) };
}

export async function insertAssociationItem(
  { connection, codec }: Transaction,
  item: AssociationItem,
): Promise<void> {
  await insertRow(connection, 'associationItems', {
    ...item,
    stimulus: await codec.encode(item.stimulus),
    response: await codec.encode(item.response),
    note: await codec.encode(item.note),
  });
}

export async function listAssociationItems(
  { connection, codec }: Transaction,
  sessionId: string,
): Promise<Stored<AssociationItem>[]> {
  const rows = await connection.getAllAsync<Row<AssociationItem>>(
    'SELECT * FROM associationItems WHERE sessionId = ? ORDER BY "index"',
    [sessionId],
  );
  return Promise.all(rows.map((row) => decodeItem(codec, row)));
}

export async function listFlaggedAssociationItems(
  { connection, codec }: Transaction,
  sessionIds: string[],
): Promise<Stored<AssociationItem>[]> {
  const rows = await connection.getAllAsync<Row<AssociationItem>>(
    `SELECT * FROM associationItems
     WHERE flagged AND sessionId IN (${buildPlaceholders(sessionIds)})
     ORDER BY sessionId, "index"`,
    sessionIds,
  );
  return Promise.all(rows.map((row) => decodeItem(codec, row)));
}

export interface RecurringWord {
  /** The word's item in the most recent session that flagged it. */
  latestItem: Stored<AssociationItem>;
  flagCount: number;
}

/**
 * Lists the words flagged more than once, most often flagged first. A word is identified by its
 * list and index, so its count spans languages and only one row per word is decoded.
 */
export async function listRecurringWords({
  connection,
  codec,
}: Transaction): Promise<RecurringWord[]> {
  // With MAX(), SQLite takes the other columns from the row that holds the maximum.
  const rows = await connection.getAllAsync<Row<AssociationItem> & { flagCount: number }>(
    `SELECT associationItems.*, flagCount
     FROM (
       SELECT sessionId, "index", COUNT(*) AS flagCount, MAX(startedAt) AS lastFlaggedAt
       FROM associationItems JOIN associationSessions ON associationSessions.id = sessionId
       WHERE flagged
       GROUP BY wordListVersion, "index"
       HAVING flagCount > 1
     ) JOIN associationItems USING (sessionId, "index")
     ORDER BY flagCount DESC, lastFlaggedAt DESC, "index"`,
    [],
  );
  const words = await Promise.all(
    rows.map(async ({ flagCount, ...row }) => ({
      flagCount,
      latestItem: await decodeItem(codec, row),
    })),
  );
  return words.filter(({ latestItem }) => !latestItem.isUnreadable);
}

export function updateAssociationItemFlag(
  { connection }: Transaction,
  { id, flagged, flagReason }: AssociationItem,
): Promise<void> {
  return updateRow(connection, 'associationItems', id, { flagged, flagReason });
}

export async function updateAssociationItemNote(
  { connection, codec }: Transaction,
  id: string,
  note: string,
): Promise<void> {
  await updateRow(connection, 'associationItems', id, { note: await codec.encode(note) });
}
