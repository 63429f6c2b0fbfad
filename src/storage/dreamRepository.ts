import type { FieldCodec } from '@/types/database';
import type { Dream, Stored } from '@/types/entities';
import { getCurrentInstant } from '@/utils/dates';

import { decodeTexts } from './fieldCodec';
import type { Transaction } from './JournalDatabase';
import { selectPage, type Page, type PageRequest } from './pagination';
import { insertRow, updateRow, type Row } from './rows';

type DreamTexts = Pick<
  Dream,
  'title' | 'narrative' | 'interpretation' | 'associations' | 'images' | 'themes' | 'userTags'
>;

/** Receives the stored dream and returns the fields to change. */
export type DreamUpdate = (dream: Dream) => Partial<Dream>;

export const DREAM_SORT_COLUMNS = ['dreamDate', 'createdAt', 'id'] satisfies (keyof Dream)[];

const EMPTY_TEXTS: DreamTexts = {
  title: '',
  narrative: '',
  interpretation: null,
  associations: {},
  images: [],
  themes: [],
  userTags: { images: [], themes: [] },
};

async function encodeDreamTexts(codec: FieldCodec, dream: DreamTexts): Promise<Row<DreamTexts>> {
  return {
    title: await codec.encode(dream.title),
    narrative: await codec.encode(dream.narrative),
    interpretation: dream.interpretation === null ? null : await codec.encode(dream.interpretation),
    associations: await codec.encode(JSON.stringify(dream.associations)),
    images: await codec.encode(JSON.stringify(dream.images)),
    themes: await codec.encode(JSON.stringify(dream.themes)),
    userTags: await codec.encode(JSON.stringify(dream.userTags)),
  };
}

async function decodeDream(codec: FieldCodec, row: Row<Dream>): Promise<Stored<Dream>> {
  const texts = await decodeTexts<DreamTexts>(
    async () => ({
      title: await codec.decode(row.title),
      narrative: await codec.decode(row.narrative),
      interpretation: row.interpretation === null ? null : await codec.decode(row.interpretation),
      associations: JSON.parse(await codec.decode(row.associations)),
      images: JSON.parse(await codec.decode(row.images)),
      themes: JSON.parse(await codec.decode(row.themes)),
      userTags: JSON.parse(await codec.decode(row.userTags)),
    }),
    EMPTY_TEXTS,
  );
  return {
    ...row,
    ...texts,
    isInterpretationOutdated: Boolean(row.isInterpretationOutdated),
    safetyFlag: Boolean(row.safetyFlag),
  };
}

export async function insertDream({ connection, codec }: Transaction, dream: Dream): Promise<void> {
  await insertRow(connection, 'dreams', { ...dream, ...(await encodeDreamTexts(codec, dream)) });
}

export async function getDream(
  { connection, codec }: Transaction,
  id: string,
): Promise<Stored<Dream> | null> {
  const row = await connection.getFirstAsync<Row<Dream>>('SELECT * FROM dreams WHERE id = ?', [id]);
  return row && decodeDream(codec, row);
}

export function listDreams(
  transaction: Transaction,
  request: PageRequest,
): Promise<Page<Stored<Dream>>> {
  return selectPage(
    transaction,
    { table: 'dreams', sortColumns: DREAM_SORT_COLUMNS, decodeRow: decodeDream },
    request,
  );
}

export function listDreamsByIds(
  transaction: Transaction,
  ids: string[],
  request: PageRequest,
): Promise<Page<Stored<Dream>>> {
  const filter = {
    condition: 'id IN (SELECT value FROM json_each(?))',
    parameters: [JSON.stringify(ids)],
  };
  return selectPage(
    transaction,
    { table: 'dreams', filter, sortColumns: DREAM_SORT_COLUMNS, decodeRow: decodeDream },
    request,
  );
}

/** Does nothing if the dream has been deleted or is unreadable. */
export async function updateDream(
  transaction: Transaction,
  id: string,
  getChanges: DreamUpdate,
): Promise<void> {
  const storedDream = await getDream(transaction, id);
  if (storedDream === null || storedDream.isUnreadable) {
    return;
  }
  const changes = getChanges(storedDream);
  await updateRow(transaction.connection, 'dreams', id, {
    ...changes,
    ...(await encodeDreamTexts(transaction.codec, { ...storedDream, ...changes })),
    updatedAt: getCurrentInstant(),
  });
}

export async function deleteDream({ connection }: Transaction, id: string): Promise<void> {
  await connection.runAsync('DELETE FROM dreams WHERE id = ?', [id]);
}
