import { buildDream } from '@dev/factories';

import { matchDocument, parseQuery } from '../matchDocument';
import { buildDreamDocuments } from '../searchDocuments';

function searchDream(query: string, overrides: Parameters<typeof buildDream>[0]) {
  return buildDreamDocuments(buildDream({ title: '', ...overrides })).flatMap(
    (document) => matchDocument(document, parseQuery(query)) ?? [],
  );
}

it.each([
  ['вода', 'Вода до колена'],
  ['sueno', 'Un sueño largo'],
  ['sueño', 'Un suen\u0303o largo'],
  ['strasse', 'Die leere Straße'],
  ['Straße', 'DIE LEERE STRASSE'],
  ['куќа', 'Старата кук\u0301а'],
  ["mother's", 'My mother’s coat'],
  ['  door   red ', 'A red and heavy door'],
  ['tür', 'Die Kellertür'],
  ['100%', 'I was 100% sure'],
  ['a_b', 'The sign said a_b'],
  ['(again', 'Falling (again)'],
])('finds %j in %j', (query, narrative) => {
  expect(searchDream(query, { narrative })).toHaveLength(1);
});

it.each([
  ['кука', 'Старата куќа'],
  ['куќа', 'Железна кука'],
  ['red window', 'A red and heavy door'],
  ['%', 'Any text'],
  ['d_or', 'A door'],
  ['d.or', 'A door'],
  ['(', 'A door'],
])('does not find %j in %j', (query, narrative) => {
  expect(searchDream(query, { narrative })).toEqual([]);
});

it('matches terms that are spread over the parts of a dream', () => {
  const dream = { title: 'Cellar', narrative: 'A door.', themes: ['secrecy'] };

  expect(searchDream('secrecy cellar door', dream)).toHaveLength(1);
});

it.each([
  ['narrative', { narrative: 'A fox ran past.' }],
  ['associations', { associations: { fox: 'My brother' } }],
  ['associations', { associations: { forest: 'The fox we fed' } }],
  ['tags', { images: ['fox'] }],
  ['tags', { themes: ['outfoxed'] }],
  ['interpretation', { interpretation: 'The fox may be your cunning.' }],
])('locates a match in the %s', (section, dream) => {
  expect(searchDream('fox', dream)).toMatchObject([{ field: { section } }]);
});

it('prefers the field that has the most terms', () => {
  const dream = { narrative: 'A fox.', associations: { fox: 'My brother' } };

  expect(searchDream('fox brother', dream)).toMatchObject([{ field: { section: 'associations' } }]);
});

it('does not repeat a match in the title as an interpretation', () => {
  const dream = { title: 'The fox', interpretation: 'Something watches you.' };

  expect(searchDream('fox', dream)).toMatchObject([{ document: { kind: 'dream' } }]);
});

it('matches an interpretation without its Markdown markers', () => {
  const interpretation = '## Images\n- **A** *red fox* and _you_, 2 * 3';

  expect(searchDream('fox', { interpretation })).toMatchObject([
    { field: { text: 'Images\nA red fox and you, 2 * 3' } },
  ]);
});
