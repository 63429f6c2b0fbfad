import { buildDream } from '@dev/factories';

import { AssociationMergeError } from '../tags/AssociationMergeError';
import { addTag, removeTag, renameTag } from '../tags/tagChanges';

const tag = { kind: 'images', name: 'водата' } as const;

it('adds no second spelling of a tag', () => {
  expect(addTag(buildDream({ images: ['Водата'] }), tag).images).toEqual(['Водата']);
});

it('removes a tag from the user’s own tags too', () => {
  const dream = buildDream({ images: ['водата'], userTags: { images: ['водата'], themes: [] } });

  expect(removeTag(dream, tag)).toEqual({ images: [], userTags: { images: [], themes: [] } });
});

it('makes a renamed tag the user’s own', () => {
  const changes = renameTag(buildDream({ images: ['водата'] }), tag, 'вода');

  expect(changes.userTags?.images).toEqual(['вода']);
});

it('merges a renamed tag with one of the same name', () => {
  const dream = buildDream({ images: ['водата', 'куќа', 'Вода'] });

  expect(renameTag(dream, tag, 'вода').images).toEqual(['вода', 'куќа']);
});

describe('in a dream with associations', () => {
  it.each(['вода', '__proto__'])('renames an association to "%s" in its position', (newName) => {
    const dream = buildDream({ associations: { водата: 'Езерото', куќа: 'Баба' } });

    const { associations = {} } = renameTag(dream, tag, newName);

    expect(Object.entries(associations)).toEqual([
      [newName, 'Езерото'],
      ['куќа', 'Баба'],
    ]);
  });

  it('keeps both texts when two associations merge', () => {
    const dream = buildDream({ associations: { водата: 'Езерото', вода: 'Солзи' } });

    expect(renameTag(dream, tag, 'вода').associations).toEqual({
      вода: 'Езерото\n\nСолзи',
    });
  });

  it('refuses to merge two associations whose joined text would exceed the limit', () => {
    const associations = { водата: 'а'.repeat(1000), вода: 'б'.repeat(1000) };

    expect(() => renameTag(buildDream({ associations }), tag, 'вода')).toThrow(
      AssociationMergeError,
    );
  });

  it('leaves associations alone when a theme is renamed', () => {
    const dream = buildDream({ themes: ['водата'], associations: { водата: 'Езерото' } });

    const changes = renameTag(dream, { ...tag, kind: 'themes' }, 'вода');

    expect(changes).not.toHaveProperty('associations');
  });
});
