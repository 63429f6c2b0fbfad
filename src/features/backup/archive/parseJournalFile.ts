import { z } from 'zod/v3';

import { NEW_OWNER_ID } from '@/storage/draftRepository';
import type { Draft } from '@/types/entities';

import { getEntityKey, type Journal, type TableEntities, type TableName } from '../journalTables';
import { ArchiveError } from './ArchiveError';
import { FORMAT_VERSION } from './archiveFormat';
import { checkReferences } from './checkReferences';
import { ENTITY_SCHEMAS } from './entitySchemas';

const documentSchema = z.object({ formatVersion: z.number().int().positive() }).passthrough();

/** Validates the bytes of journal.json. Throws an `ArchiveError` for the first fault. */
export function parseJournalFile(bytes: Uint8Array): Journal {
  const document = documentSchema.safeParse(parseJson(bytes)).data;
  if (!document) {
    throw new ArchiveError('notExport');
  }
  if (document.formatVersion > FORMAT_VERSION) {
    throw new ArchiveError('newerFormat');
  }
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

// An export leaves out an unreadable row but not that row's draft, which no editor could open.
function selectOwnedDrafts(journal: Journal): Draft[] {
  const { conversations, dreams, associationItems, memoryItems, drafts } = journal;
  const owners = [...conversations, ...dreams, ...associationItems, ...memoryItems];
  const ownerIds = new Set(owners.map(({ id }) => id)).add(NEW_OWNER_ID);
  return drafts.filter(({ ownerId }) => ownerIds.has(ownerId));
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    throw new ArchiveError('malformedJson');
  }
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
