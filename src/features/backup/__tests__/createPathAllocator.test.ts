import fc from 'fast-check';

import { createPathAllocator } from '../export/createPathAllocator';

function allocatePaths(titles: string[]) {
  const allocatePath = createPathAllocator('dreams');
  return titles.map((title) => allocatePath('2026-03-15', title));
}

it.each([
  ['', 'dreams/2026-03-15.md'],
  ['?*|/"', 'dreams/2026-03-15.md'],
  ['Куќата на баба', 'dreams/2026-03-15 Куќата на баба.md'],
  ['Who: me/you?', 'dreams/2026-03-15 Who me you.md'],
  ['../../notes', 'dreams/2026-03-15 .. .. notes.md'],
  ['Two\nlines...', 'dreams/2026-03-15 Two lines.md'],
])('names the title %j as %s', (title, expectedPath) => {
  expect(allocatePaths([title])).toEqual([expectedPath]);
});

it('numbers titles that a file system would treat as one name', () => {
  expect(allocatePaths(['Café (2)', 'Café', 'CAFÉ', 'Cafe\u0301'])).toEqual([
    'dreams/2026-03-15 Café (2).md',
    'dreams/2026-03-15 Café.md',
    'dreams/2026-03-15 CAFÉ (3).md',
    'dreams/2026-03-15 Café (4).md',
  ]);
});

it('gives any title a name that Windows, macOS and Linux accept', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 80, size: 'max' }), (title) => {
      const name = allocatePaths([title])[0]!.slice('dreams/'.length);

      expect(name).not.toMatch(/[<>:"/\\|?*\p{Cc}]/u);
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
    }),
  );
});
