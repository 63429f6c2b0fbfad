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
  const tagsByKey = new Map<string, { name: string; dreamCount: number; lastDream: TaggedDream }>();
  // Unicode normalization is the costly step, and most names repeat.
  const keysByName = new Map<string, string>();
  for (const dream of dreams) {
    for (const name of listTagNames(dream, kind)) {
      const key = keysByName.get(name) ?? normalizeText(name);
      keysByName.set(name, key);
      const tag = tagsByKey.get(key);
      if (!tag) {
        tagsByKey.set(key, { name, dreamCount: 1, lastDream: dream });
      } else if (tag.lastDream !== dream) {
        tag.dreamCount += 1;
        tag.lastDream = dream;
      }
    }
  }
  return [...tagsByKey.values()]
    .map(({ name, dreamCount }) => ({ kind, name, dreamCount }))
    .sort((first, second) => second.dreamCount - first.dreamCount);
}
