import type { FieldCodec } from '@/types/database';
import type { Dream, Stored } from '@/types/entities';

import { decodeTexts } from './fieldCodec';
import type { Transaction } from './JournalDatabase';
import { selectPage, type Page, type PageRequest } from './pagination';
import { insertRow, type Row } from './rows';

type DreamTexts = Pick<
  Dream,
  'title' | 'narrative' | 'interpretation' | 'associations' | 'images' | 'themes' | 'userTags'
>;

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
  return { ...row, ...texts, isInterpretationOutdated: Boolean(row.isInterpretationOutdated) };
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
    { table: 'dreams', sortColumns: ['dreamDate', 'createdAt', 'id'], decodeRow: decodeDream },
    request,
  );
}
