// A draft's body is the kind on the first line, followed by the text.

import { NEW_OWNER_ID } from '@/storage/draftRepository';
import type { DraftKey, MemoryItem } from '@/types/entities';

import type { MemoryItemValues } from './MemoryItemFields';
import { MEMORY_KINDS } from '../memoryKinds';

export function getDraftKey(item: MemoryItem | undefined): DraftKey {
  return { kind: 'memoryItem', ownerId: item?.id ?? NEW_OWNER_ID };
}

export function serializeDraft({ kind, text }: MemoryItemValues): string {
  return `${kind}\n${text}`;
}

/** A restored backup can hold any `body`. One that names no kind is read as a theme's text. */
export function parseDraft(body: string): MemoryItemValues {
  const kind = MEMORY_KINDS.find((candidate) => body.startsWith(`${candidate}\n`));
  return kind ? { kind, text: body.slice(kind.length + 1) } : { kind: 'theme', text: body };
}
