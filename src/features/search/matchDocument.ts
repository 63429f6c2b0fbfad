import { normalizeText } from '@/utils/normalizeText';

import type { SearchDocument, SearchField } from './searchDocuments';

export interface SearchResult {
  document: SearchDocument;
  /** The first field with the most terms. Undefined if only the title matches. */
  field: SearchField | undefined;
}

/** A dream and its interpretation share an ID, so the key includes the kind. */
export function getResultKey({ document }: SearchResult): string {
  return `${document.kind}:${document.id}`;
}

/** Returns the distinct normalized terms of `query`. Only whitespace separates terms. */
export function parseQuery(query: string): string[] {
  return [...new Set(normalizeText(query).split(' '))].filter(Boolean);
}

/** Returns null unless each of `terms` occurs somewhere in `document`. */
export function matchDocument(document: SearchDocument, terms: string[]): SearchResult | null {
  const fieldTexts = document.fields.map(({ text }) => normalizeText(text));
  const texts = [normalizeText(document.title), ...fieldTexts];
  if (!terms.every((term) => texts.some((text) => text.includes(term)))) {
    return null;
  }
  const termCounts = fieldTexts.map((text) => terms.filter((term) => text.includes(term)).length);
  const maxTermCount = Math.max(...termCounts);
  if (maxTermCount > 0) {
    return { document, field: document.fields[termCounts.indexOf(maxTermCount)] };
  }
  // An interpretation's title is that of its dream, which is a result already.
  return document.kind === 'interpretation' ? null : { document, field: undefined };
}
