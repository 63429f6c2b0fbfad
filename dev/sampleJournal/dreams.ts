import type { Dream } from '@/types/entities';
import { toCalendarDate } from '@/utils/dates';

import entries from './dreams.json';
import { getSampleId, getSampleInstant } from './sampleValues';

export function buildSampleDreams(now: Date): Dream[] {
  return entries.map(({ daysAgo, associations = {}, themes = [], interpretation, ...entry }) => {
    const createdAt = getSampleInstant(now, daysAgo, 7);
    return {
      ...entry,
      id: getSampleId('dream', daysAgo),
      dreamDate: toCalendarDate(new Date(createdAt)),
      associations: associations as Dream['associations'],
      themes,
      userTags: interpretation ? { images: [], themes: [] } : { images: entry.images, themes },
      interpretation: interpretation ?? null,
      interpretedAt: interpretation ? createdAt : null,
      isInterpretationOutdated: false,
      safetyFlag: false,
      createdAt,
      updatedAt: createdAt,
    };
  });
}
