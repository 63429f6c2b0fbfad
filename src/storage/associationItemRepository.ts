import type { FieldCodec } from '@/types/database';
import type { AssociationItem, Stored } from '@/types/entities';

import { decodeTexts } from './fieldCodec';
import type { Transaction } from './JournalDatabase';
import { insertRow, type Row } from './rows';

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
