import type { Tag } from '@/navigation/routes/dreams';
import type { TaggedDream } from '@/storage/loadTaggedDreams';
import { normalizeText } from '@/utils/normalizeText';

import { listTagNames } from './tagNames';

export interface TagCount extends Tag {
  dreamCount: number;
}

/**
 * Counts the dreams that have each tag of `kind`, most frequent first. A tag's spelling, and the
 * order of tags with equal counts, follow their first occurrence in `dreams`.
 */
export function countTags(dreams: TaggedDream[], kind: Tag['kind']): TagCount[] {
  const tagsByKey = new Map<string, { name: string; dreamIds: Set<string> }>();
  // Unicode normalization is the costly step, and most names repeat.
  const keysByName = new Map<string, string>();
  for (const dream of dreams) {
    for (const name of listTagNames(dream, kind)) {
      const key = keysByName.get(name) ?? normalizeText(name);
      keysByName.set(name, key);
      const tag = tagsByKey.get(key) ?? { name, dreamIds: new Set() };
      tag.dreamIds.add(dream.id);
      tagsByKey.set(key, tag);
    }
  }
  return [...tagsByKey.values()]
    .map(({ name, dreamIds }) => ({ kind, name, dreamCount: dreamIds.size }))
    .sort((first, second) => second.dreamCount - first.dreamCount);
}
