import { buildDream } from '@dev/factories';

import { findRecurringImages } from '../interpretation/findRecurringImages';

const dream = buildDream({
  dreamDate: '2026-03-15',
  createdAt: '2026-03-15T07:00:00.000Z',
  images: ['dog'],
  associations: { Water: 'Crying' },
});

it.each([
  ['an earlier date', { dreamDate: '2026-03-14' }, [{ image: 'water', dreamCount: 1 }]],
  [
    'earlier that night',
    { createdAt: '2026-03-15T03:00:00.000Z' },
    [{ image: 'water', dreamCount: 1 }],
  ],
  ['later that day', { createdAt: '2026-03-15T15:00:00.000Z' }, []],
  ['a later date', { dreamDate: '2026-03-16' }, []],
])('compares with a dream from %s', (_case, overrides, expectedImages) => {
  const otherDream = buildDream({ images: ['water', 'train'], ...overrides });

  expect(findRecurringImages(dream, [dream, otherDream])).toEqual(expectedImages);
});

it('returns no more images than the server accepts', () => {
  const images = Array.from({ length: 60 }, (_, index) => `bird ${index}`);
  const earlierDream = buildDream({ dreamDate: '2026-01-01', images });

  expect(findRecurringImages({ ...dream, images }, [earlierDream])).toHaveLength(50);
});
