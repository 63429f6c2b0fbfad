import { WORD_LISTS } from '@/data/wordLists';

/**
 * Returns the first unused list, or else the least recently used one.
 * `usedVersions` is ordered from least to most recently used.
 */
export function selectWordListVersion(usedVersions: string[]): string {
  // An unused version has index -1, so it precedes every used one.
  return Object.keys(WORD_LISTS).reduce((selected, version) =>
    usedVersions.indexOf(version) < usedVersions.indexOf(selected) ? version : selected,
  );
}
