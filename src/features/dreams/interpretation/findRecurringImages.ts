import type { TaggedDream } from '@/storage/loadTaggedDreams';
import type { ApiSchemas } from '@/types/api';
import { normalizeText } from '@/utils/normalizeText';

import { countTags } from '../tags/countTags';
import { listTagNames } from '../tags/tagNames';

const MAX_RECURRING_IMAGE_COUNT = 50;

/** Returns the images of `dream` that earlier dreams also have, most frequent first. */
export function findRecurringImages(
  dream: TaggedDream,
  allDreams: TaggedDream[],
): ApiSchemas['RecurringImage'][] {
  const imageKeys = new Set(listTagNames(dream, 'images').map(normalizeText));
  const earlierDreams = allDreams.filter((other) =>
    other.dreamDate === dream.dreamDate
      ? other.createdAt < dream.createdAt
      : other.dreamDate < dream.dreamDate,
  );
  return countTags(earlierDreams, 'images')
    .filter(({ name }) => imageKeys.has(normalizeText(name)))
    .slice(0, MAX_RECURRING_IMAGE_COUNT)
    .map(({ name, dreamCount }) => ({ image: name, dreamCount }));
}
