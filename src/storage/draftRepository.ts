import type { FieldCodec } from '@/types/database';
import type { Draft, DraftKey, Stored } from '@/types/entities';

import { decodeTexts } from './fieldCodec';
import type { Transaction } from './JournalDatabase';
import type { Row } from './rows';

/** The `ownerId` of a draft whose entity does not exist yet. */
export const NEW_OWNER_ID = 'new';

const OWNER_TABLES: Record<DraftKey['kind'], string> = {
  message: 'conversations',
  dream: 'dreams',
  associationNote: 'associationItems',
  memoryItem: 'memoryItems',
};

async function decodeDraft(codec: FieldCodec, row: Row<Draft>): Promise<Stored<Draft>> {
  const texts = await decodeTexts(async () => ({ body: await codec.decode(row.body) }), {
    body: '',
  });
  return { ...row, ...texts };
}

export async function getDraft(
  { connection, codec }: Transaction,
  { kind, ownerId }: DraftKey,
): Promise<Stored<Draft> | null> {
  const row = await connection.getFirstAsync<Row<Draft>>(
    'SELECT * FROM drafts WHERE kind = ? AND ownerId = ?',
    [kind, ownerId],
  );
  return row && decodeDraft(codec, row);
}

export async function listDrafts({ connection, codec }: Transaction): Promise<Stored<Draft>[]> {
  const rows = await connection.getAllAsync<Row<Draft>>(
    'SELECT * FROM drafts ORDER BY ownerId, kind',
    [],
  );
  return Promise.all(rows.map((row) => decodeDraft(codec, row)));
}

/** Stores nothing if the owner was deleted, so a late autosave cannot bring its text back. */
export async function saveDraft({ connection, codec }: Transaction, draft: Draft): Promise<void> {
  const { kind, ownerId, updatedAt } = draft;
  const ownerQuery = `SELECT 1 FROM ${OWNER_TABLES[kind]} WHERE id = ?`;
  if (ownerId === NEW_OWNER_ID || (await connection.getFirstAsync(ownerQuery, [ownerId]))) {
    await connection.runAsync(
      'INSERT OR REPLACE INTO drafts (kind, ownerId, updatedAt, body) VALUES (?, ?, ?, ?)',
      [kind, ownerId, updatedAt, await codec.encode(draft.body)],
    );
  }
}

export async function deleteDraft(
  { connection }: Transaction,
  { kind, ownerId }: DraftKey,
): Promise<void> {
  await connection.runAsync('DELETE FROM drafts WHERE kind = ? AND ownerId = ?', [kind, ownerId]);
}
