import type { JournalDatabase } from '@/storage/JournalDatabase';
import { estimateRowCount } from '@/storage/journalStatistics';
import type { Cursor } from '@/storage/pagination';

import type { SearchDocument } from './searchDocuments';
import type { SearchSource } from './searchSources';

interface SourceReader {
  source: SearchSource;
  cursor: Cursor | null;
  hasNextPage: boolean;
  /** Documents that have been read but not yet returned, newest first. */
  buffer: SearchDocument[];
}

function needsPage({ buffer, hasNextPage }: SourceReader): boolean {
  return buffer.length === 0 && hasNextPage;
}

function getNextTimeMs({ buffer }: SourceReader): number {
  return buffer[0]?.date.getTime() ?? -Infinity;
}

/** Merges `sources` into one newest-first sequence, holding at most one page of each in memory. */
export class JournalScanner {
  private readonly readers: SourceReader[];
  private totalRowCount = 0;
  private readRowCount = 0;

  constructor(
    private readonly database: JournalDatabase,
    sources: SearchSource[],
  ) {
    this.readers = sources.map((source) => ({
      source,
      cursor: null,
      hasNextPage: true,
      buffer: [],
    }));
  }

  get isComplete(): boolean {
    return this.readers.every(({ buffer, hasNextPage }) => buffer.length === 0 && !hasNextPage);
  }

  get progressPercent(): number {
    return Math.floor((100 * this.readRowCount) / Math.max(this.totalRowCount, 1));
  }

  /** Returns the next documents, which may be none. After a rejection it can be called again. */
  async readDocuments(): Promise<SearchDocument[]> {
    for (const reader of this.readers.filter(needsPage)) {
      await this.readPage(reader);
    }
    const documents: SearchDocument[] = [];
    // Once a buffer is empty, its source's next page may hold the newest remaining document.
    while (!this.isComplete && !this.readers.some(needsPage)) {
      const { buffer } = this.readers.reduce((newest, reader) =>
        getNextTimeMs(reader) > getNextTimeMs(newest) ? reader : newest,
      );
      documents.push(...buffer.splice(0, 1));
    }
    return documents;
  }

  // Each page has its own transaction, so that a write never waits for the whole scan.
  private readPage(reader: SourceReader): Promise<void> {
    return this.database.runTransaction(async (transaction) => {
      const { items, nextCursor } = await reader.source.readPage(transaction, reader.cursor);
      if (reader.cursor === null) {
        this.totalRowCount += await estimateRowCount(transaction, reader.source.table);
      }
      this.readRowCount += items.length;
      reader.buffer = items.flat();
      reader.cursor = nextCursor;
      reader.hasNextPage = nextCursor !== null;
    });
  }
}
