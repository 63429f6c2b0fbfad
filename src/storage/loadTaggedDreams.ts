import type { FieldCodec } from '@/types/database';
import type { CalendarDate, Dream } from '@/types/entities';

import { DREAM_SORT_COLUMNS } from './dreamRepository';
import { decodeTexts } from './fieldCodec';
import type { JournalDatabase, Transaction } from './JournalDatabase';
import { selectPage, type Cursor, type Page } from './pagination';
import type { Row } from './rows';

const PAGE_SIZE = 250;

type TagColumns = Pick<Dream, 'images' | 'themes' | 'associations'>;

/** A dream without its long texts. */
export type TaggedDream = Pick<Dream, 'id' | 'dreamDate' | 'createdAt'> & TagColumns;

interface LoadOptions {
  /** The earliest `dreamDate` to read. All dreams by default. */
  startDate?: CalendarDate;
  signal?: AbortSignal;
  /** Called after each page but the last, with a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Reads the dreams' tags, newest first. Each page is a transaction, so writes need not wait. */
export async function loadTaggedDreams(
  database: JournalDatabase,
  { startDate = '', signal, onProgress }: LoadOptions = {},
): Promise<TaggedDream[]> {
  const dreamCount = await database.runTransaction((transaction) =>
    countDreams(transaction, startDate),
  );
  const readPage = (cursor: Cursor | null): Promise<Page<TaggedDream>> =>
    database.runTransaction((transaction) => listTaggedDreams(transaction, startDate, cursor));

  let page = await readPage(null);
  const dreams = [...page.items];
  while (page.nextCursor !== null) {
    if (signal?.aborted) {
      throw new Error('loadTaggedDreams was aborted by signal.');
    }
    onProgress?.(dreams.length / dreamCount);
    page = await readPage(page.nextCursor);
    dreams.push(...page.items);
  }
  return dreams;
}

async function countDreams({ connection }: Transaction, startDate: CalendarDate): Promise<number> {
  const row = await connection.getFirstAsync<{ dreamCount: number }>(
    'SELECT COUNT(*) AS dreamCount FROM dreams WHERE dreamDate >= ?',
    [startDate],
  );
  return row?.dreamCount ?? 0;
}

function listTaggedDreams(
  transaction: Transaction,
  startDate: CalendarDate,
  cursor: Cursor | null,
): Promise<Page<TaggedDream>> {
  return selectPage(
    transaction,
    {
      table: 'dreams',
      columns: 'id, dreamDate, createdAt, images, themes, associations',
      filter: { condition: 'dreamDate >= ?', parameters: [startDate] },
      sortColumns: DREAM_SORT_COLUMNS,
      decodeRow: decodeTaggedDream,
    },
    { cursor, pageSize: PAGE_SIZE },
  );
}

async function decodeTaggedDream(codec: FieldCodec, row: Row<TaggedDream>): Promise<TaggedDream> {
  const tagColumns = await decodeTexts<TagColumns>(
    async () => ({
      images: JSON.parse(await codec.decode(row.images)),
      themes: JSON.parse(await codec.decode(row.themes)),
      associations: JSON.parse(await codec.decode(row.associations)),
    }),
    { images: [], themes: [], associations: {} },
  );
  return { ...row, ...tagColumns };
}
