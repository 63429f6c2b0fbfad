import { buildDream } from '@dev/factories';

import { countTags } from '../tags/countTags';

it('sorts the most frequent tag first', () => {
  const dreams = [buildDream({ themes: ['trust', 'duty'] }), buildDream({ themes: ['duty'] })];

  expect(countTags(dreams, 'themes')).toEqual([
    { kind: 'themes', name: 'duty', dreamCount: 2 },
    { kind: 'themes', name: 'trust', dreamCount: 1 },
  ]);
});

it('counts a dream once for an image that is both a tag and an association', () => {
  const dream = buildDream({ images: ['water'], associations: { Water: 'Crying' } });

  expect(countTags([dream], 'images')).toMatchObject([{ name: 'water', dreamCount: 1 }]);
});

it.each([
  ['old house', ' Old  House '],
  ['вода', 'ВОДА'],
  ['río', 'rio'],
  ['constructor', 'Constructor'],
  ['__proto__', '__proto__'],
  ['7', '7'],
])('counts the tag "%s" and an association to "%s" together', (name, variant) => {
  const dreams = [
    buildDream({ images: [name] }),
    buildDream({ associations: Object.fromEntries([[variant, '']]) }),
  ];

  expect(countTags(dreams, 'images')).toMatchObject([{ name, dreamCount: 2 }]);
});
