import type { Tag } from '@/navigation/routes/dreams';
import type { TaggedDream } from '@/storage/loadTaggedDreams';
import { normalizeText } from '@/utils/normalizeText';

export const TAG_KINDS: Tag['kind'][] = ['images', 'themes'];

export function isSameName(firstName: string, secondName: string): boolean {
  return normalizeText(firstName) === normalizeText(secondName);
}

/** Keeps the first spelling of each name. */
export function deduplicateNames(names: string[]): string[] {
  const keys = names.map(normalizeText);
  return names.filter((name, index) => keys.indexOf(normalizeText(name)) === index);
}

/** Lists a dream's tags of one kind. Association images count, so a name can occur twice. */
export function listTagNames(dream: TaggedDream, kind: Tag['kind']): string[] {
  return kind === 'images' ? [...dream.images, ...Object.keys(dream.associations)] : dream.themes;
}

export function hasTag(dream: TaggedDream, tag: Tag): boolean {
  const key = normalizeText(tag.name);
  return listTagNames(dream, tag.kind).some((name) => normalizeText(name) === key);
}

/** Returns the dreamer's association to `image`, or an empty string. */
export function getAssociation({ associations }: TaggedDream, image: string): string {
  return Object.entries(associations).find(([name]) => isSameName(name, image))?.[1] ?? '';
}
