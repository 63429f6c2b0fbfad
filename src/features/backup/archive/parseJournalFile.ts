import { z } from 'zod/v3';

import { NEW_OWNER_ID } from '@/storage/draftRepository';
import type { Draft } from '@/types/entities';

import { getEntityKey, type Journal, type TableEntities, type TableName } from '../journalTables';
import { yieldToEventLoop, type ProgressListener } from '../progress';
import { ArchiveError } from './ArchiveError';
import { FORMAT_VERSION } from './archiveFormat';
import { checkReferences } from './checkReferences';
import { ENTITY_SCHEMAS } from './entitySchemas';
import { IncrementalJsonParser } from './IncrementalJsonParser';

const CHUNKS_PER_FRAME = 30;

/** Validates the bytes of journal.json. Throws an `ArchiveError` for the first fault. */
export async function parseJournalFile(
  chunks: Uint8Array[],
  onProgress: ProgressListener,
): Promise<Journal> {
  const json = await parseJson(chunks, onProgress).catch(() => {
    throw new ArchiveError('malformedJson');
  });
  const document = z.record(z.unknown()).safeParse(json).data ?? {};
  checkFormatVersion(document.formatVersion);
  const journal = {
    conversations: parseTable(document, 'conversations'),
    messages: parseTable(document, 'messages'),
    dreams: parseTable(document, 'dreams'),
    associationSessions: parseTable(document, 'associationSessions'),
    associationItems: parseTable(document, 'associationItems'),
    memoryItems: parseTable(document, 'memoryItems'),
    drafts: parseTable(document, 'drafts'),
  };
  checkReferences(journal);
  return { ...journal, drafts: selectOwnedDrafts(journal) };
}

function checkFormatVersion(value: unknown): void {
  if (value === undefined) {
    throw new ArchiveError('notExport');
  }
  const formatVersion = z.number().int().positive().safeParse(value).data;
  if (formatVersion === undefined) {
    throw new ArchiveError('invalidValue', 'formatVersion');
  }
  if (formatVersion > FORMAT_VERSION) {
    throw new ArchiveError('newerFormat');
  }
}

// An entry that was removed from the file by hand takes its draft with it, as it does in the app.
function selectOwnedDrafts(journal: Journal): Draft[] {
  const { conversations, dreams, associationItems, memoryItems, drafts } = journal;
  const owners = [...conversations, ...dreams, ...associationItems, ...memoryItems];
  const ownerIds = new Set(owners.map(({ id }) => id)).add(NEW_OWNER_ID);
  return drafts.filter(({ ownerId }) => ownerIds.has(ownerId));
}

async function parseJson(chunks: Uint8Array[], onProgress: ProgressListener): Promise<unknown> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const parser = new IncrementalJsonParser();
  for (const [index, chunk] of chunks.entries()) {
    const chunkCount = index + 1;
    parser.addText(decoder.decode(chunk, { stream: chunkCount < chunks.length }));
    if (chunkCount % CHUNKS_PER_FRAME === 0) {
      onProgress(chunkCount / chunks.length);
      await yieldToEventLoop();
    }
  }
  return parser.getDocument();
}

// Row by row, because z.array would go on to collect the issues of every remaining row.
function parseTable<Name extends TableName>(
  document: Record<string, unknown>,
  table: Name,
): TableEntities[Name][] {
  const rows = document[table];
  if (!Array.isArray(rows)) {
    throw new ArchiveError('invalidValue', table);
  }
  const keys = new Set<string>();
  return rows.map((row: unknown, index) => {
    const rowPath = `${table}[${index}]`;
    const result = ENTITY_SCHEMAS[table].safeParse(row);
    if (!result.success) {
      const fieldPath = result.error.issues[0]?.path ?? [];
      throw new ArchiveError('invalidValue', [rowPath, ...fieldPath].join('.'));
    }
    const key = getEntityKey(table, result.data);
    if (keys.has(key)) {
      throw new ArchiveError('duplicateRow', rowPath);
    }
    keys.add(key);
    return result.data;
  });
}
