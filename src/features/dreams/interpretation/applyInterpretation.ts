import { hasInterpretedTextChanged } from '@/storage/saveDreamContent';
import type { ApiSchemas } from '@/types/api';
import type { Dream } from '@/types/entities';
import { getCurrentInstant } from '@/utils/dates';

import { deduplicateNames } from '../tags/tagNames';

/**
 * Returns the fields of `dream` that `response` changes. `sentDream` is the version that was
 * interpreted, which differs if the user edited the dream during the request.
 */
export function applyInterpretation(
  dream: Dream,
  sentDream: Dream,
  response: ApiSchemas['InterpretResponse'],
): Partial<Dream> {
  return {
    interpretation: response.interpretation,
    interpretedAt: getCurrentInstant(),
    isInterpretationOutdated: hasInterpretedTextChanged(sentDream, dream),
    safetyFlag: response.safetyFlag,
    images: deduplicateNames([...dream.userTags.images, ...response.images]),
    themes: deduplicateNames([...dream.userTags.themes, ...response.themes]),
  };
}
