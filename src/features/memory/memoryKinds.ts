import type { IconName } from '@/components';
import type { MemoryItem } from '@/types/entities';

export type MemoryKind = MemoryItem['kind'];

export const MEMORY_KINDS: MemoryKind[] = ['theme', 'question', 'narrative'];

export const KIND_ICONS: Record<MemoryKind, IconName> = {
  theme: 'repeat',
  question: 'help-circle',
  narrative: 'book-open',
};

/** In code points. The server rejects a request that holds a longer item. */
export const MAX_TEXT_LENGTHS: Record<MemoryKind, number> = {
  theme: 2000,
  question: 2000,
  narrative: 4000,
};
