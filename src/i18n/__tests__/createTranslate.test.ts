import { createTranslate } from '../createTranslate';

it.each([
  [1, 'секунда'],
  [11, 'секунди'],
  [21, 'секунда'],
])('selects the Macedonian plural form for %i', (count, expectedNoun) => {
  expect(createTranslate('mk')('errors.waitSeconds', { count })).toContain(
    `${count} ${expectedNoun}`,
  );
});

it('groups digits by locale', () => {
  expect(createTranslate('de')('errors.waitSeconds', { count: 20000 })).toContain('20.000');
});
