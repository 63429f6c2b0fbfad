import type { AssociationItem, AssociationSession } from '@/types/entities';

import entries from './associationTests.json';
import { getSampleId, getSampleInstant } from './sampleValues';

interface SampleAssociationTest {
  session: AssociationSession;
  items: AssociationItem[];
}

export function buildSampleAssociationTests(now: Date): SampleAssociationTest[] {
  return entries.map(({ daysAgo, wordListVersion, items }) => {
    const sessionId = getSampleId('session', daysAgo);
    const startedAt = getSampleInstant(now, daysAgo, 20);
    return {
      session: { id: sessionId, startedAt, wordListVersion, locale: 'en', completed: true },
      items: items.map(({ flagReason = null, note = '', ...item }, index) => ({
        ...item,
        id: getSampleId('item', daysAgo * 100 + index),
        sessionId,
        index,
        flagged: flagReason !== null,
        flagReason: flagReason as AssociationItem['flagReason'],
        note,
      })),
    };
  });
}
