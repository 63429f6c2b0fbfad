import { buildDream } from '@dev/factories';

import { buildTagHistory } from '../patterns/buildTagHistory';

const tag = { kind: 'images', name: 'water' } as const;
const dreams = [
  buildDream({ dreamDate: '2026-03-31', images: ['water', 'dog'], themes: ['duty'] }),
  buildDream({ dreamDate: '2026-03-01', images: ['dog'], associations: { Water: 'Being held' } }),
  buildDream({ dreamDate: '2026-02-10', images: ['train'], themes: ['waiting'] }),
  buildDream({ dreamDate: '2024-12-31', associations: { water: '' } }),
];

it('counts the dreams of each month', () => {
  expect(buildTagHistory(dreams, tag).years).toEqual([
    { year: 2024, monthlyCounts: [0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1] },
    { year: 2026, monthlyCounts: [0, 0, 2, 0, 0, 0, 0, 0, 0, 0, 0, 0] },
  ]);
});

it('counts the other tags of the matching dreams', () => {
  expect(buildTagHistory(dreams, tag).relatedTags).toMatchObject({
    images: [{ name: 'dog', dreamCount: 2 }],
    themes: [{ name: 'duty', dreamCount: 1 }],
  });
});

it('lists only associations that have text', () => {
  expect(buildTagHistory(dreams, tag).associations).toMatchObject([
    { dreamDate: '2026-03-01', text: 'Being held' },
  ]);
});
