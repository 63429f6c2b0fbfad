// Each function returns the fields of `dream` that one edit of its tags changes.

import type { Tag } from '@/navigation/routes/dreams';
import type { Dream } from '@/types/entities';
import { countCodePoints } from '@/utils/codePoints';

import { MAX_ASSOCIATION_LENGTH } from '../dreamLimits';
import { getDreamTitle } from '../getDreamTitle';
import { AssociationMergeError } from './AssociationMergeError';
import { deduplicateNames, isSameName } from './tagNames';

export function addTag(dream: Dream, { kind, name }: Tag): Partial<Dream> {
  return {
    [kind]: deduplicateNames([...dream[kind], name]),
    userTags: { ...dream.userTags, [kind]: deduplicateNames([...dream.userTags[kind], name]) },
  };
}

export function removeTag(dream: Dream, { kind, name }: Tag): Partial<Dream> {
  return {
    [kind]: excludeName(dream[kind], name),
    userTags: { ...dream.userTags, [kind]: excludeName(dream.userTags[kind], name) },
  };
}

/** An image's association is renamed too, or Patterns would still count the old name. */
export function renameTag(dream: Dream, tag: Tag, newName: string): Partial<Dream> {
  const changes = replaceTagName(dream, tag, newName);
  return tag.kind === 'images'
    ? { ...changes, associations: renameAssociation(dream, tag.name, newName) }
    : changes;
}

/** A renamed tag becomes the user's own, so that a later interpretation keeps it. */
function replaceTagName(dream: Dream, { kind, name }: Tag, newName: string): Partial<Dream> {
  if (!dream[kind].some((otherName) => isSameName(otherName, name))) {
    return {};
  }
  const names = dream[kind].map((otherName) => (isSameName(otherName, name) ? newName : otherName));
  const userNames = [newName, ...excludeName(dream.userTags[kind], name)];
  return {
    [kind]: deduplicateNames(names),
    userTags: { ...dream.userTags, [kind]: deduplicateNames(userNames) },
  };
}

/** Joins the texts if both names have one. Throws an `AssociationMergeError` if they do not fit. */
function renameAssociation(dream: Dream, name: string, newName: string): Dream['associations'] {
  const isMatch = (image: string): boolean => isSameName(image, name) || isSameName(image, newName);
  const entries = Object.entries(dream.associations);
  const texts = entries
    .filter(([image, text]) => isMatch(image) && text !== '')
    .map(([, text]) => text);
  const joinedText = texts.join('\n\n');
  if (texts.length > 1 && countCodePoints(joinedText) > MAX_ASSOCIATION_LENGTH) {
    throw new AssociationMergeError(getDreamTitle(dream));
  }
  return Object.fromEntries(
    entries.map(([image, text]) => (isMatch(image) ? [newName, joinedText] : [image, text])),
  );
}

function excludeName(names: string[], excludedName: string): string[] {
  return names.filter((name) => !isSameName(name, excludedName));
}
