import { WORD_LISTS } from '@/data/wordLists';
import { flagAssociationItems } from '@/features/associationTest/flagAssociationItems';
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
    const answers = items.map(({ note = '', ...item }, index) => ({
      ...item,
      id: getSampleId('item', daysAgo * 100 + index),
      sessionId,
      index,
      stimulus: WORD_LISTS[wordListVersion]?.[index]?.en ?? '',
      note,
    }));
    return {
      session: { id: sessionId, startedAt, wordListVersion, locale: 'en', completed: true },
      items: flagAssociationItems(answers),
    };
  });
}
