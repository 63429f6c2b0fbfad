import { collapseWhitespace } from './normalizeText';

/** Counts characters as the server does. `text.length` would count an emoji twice. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Returns `text` on one line, cut at a word boundary with an ellipsis if over `maxLength`. */
export function truncateText(text: string, maxLength: number): string {
  const codePoints = Array.from(collapseWhitespace(text));
  if (codePoints.length <= maxLength) {
    return codePoints.join('');
  }
  const lastSpaceIndex = codePoints.lastIndexOf(' ', maxLength - 1);
  const endIndex = lastSpaceIndex > maxLength / 2 ? lastSpaceIndex : maxLength - 1;
  return `${codePoints.slice(0, endIndex).join('')}…`;
}
