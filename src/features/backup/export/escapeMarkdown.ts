import { collapseWhitespace } from '@/utils/normalizeText';

const INLINE_SYNTAX = /[\\`*_~[\]<>|&#$]/g;
const BULLET_OR_UNDERLINE = /^[-+=]/gm;
const LIST_NUMBER = /^(\d+)([.)])/gm;
const INDENTATION = /^[ \t]+/gm;
const LINE_BREAK_IN_PARAGRAPH = /([^\n])\n(?=[^\n])/g;
const LINK_HTML_OR_CODE_SYNTAX = /[\\`~[<]/g;

const NO_BREAK_SPACE = '\u00A0';

/** Returns Markdown that renders as `text` itself, with its line breaks and indentation. */
export function escapeText(text: string): string {
  return text
    .replace(/\r\n?/g, '\n')
    .replace(INLINE_SYNTAX, '\\$&')
    .replace(BULLET_OR_UNDERLINE, '\\$&')
    .replace(LIST_NUMBER, '$1\\$2')
    .replace(INDENTATION, (indentation) => NO_BREAK_SPACE.repeat(indentation.length))
    .replace(LINE_BREAK_IN_PARAGRAPH, '$1  \n');
}

/** `escapeText` for a heading or a list item, which cannot span lines. */
export function escapeLine(text: string): string {
  return escapeText(collapseWhitespace(text));
}

/** Keeps the emphasis and lists of the AI's Markdown, but nothing that a viewer would fetch. */
export function escapeEmbeddedContent(markdown: string): string {
  return markdown.replace(LINK_HTML_OR_CODE_SYNTAX, '\\$&');
}
