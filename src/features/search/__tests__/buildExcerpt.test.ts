import fc from 'fast-check';

import { buildExcerpt, highlightTerms } from '../buildExcerpt';
import { parseQuery } from '../matchDocument';

function formatExcerpt(text: string, query: string) {
  return buildExcerpt(text, parseQuery(query))
    .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

it.each([
  ['вода', 'Вода, само вода', '[Вода], само [вода]'],
  ['strasse leer', 'Große Straße, leer', 'Große [Straße], [leer]'],
  ['bahn', 'Straßenbahnen', 'Straßen[bahn]en'],
  ['suen', 'Un suen\u0303o', 'Un [suen\u0303]o'],
  ['moon', '🌙moon🌙', '🌙[moon]🌙'],
  ['(a', 'Falling (again)', 'Falling [(a]gain)'],
  ['water terfall', 'A waterfall', 'A [waterfall]'],
  ['door', ' A hall.\n\nA door. ', 'A hall. A [door].'],
  ['window', 'A door', 'A door'],
])('highlights %j in %j', (query, text, expected) => {
  expect(formatExcerpt(text, query)).toBe(expected);
});

it('starts a few words before a match deep in a long text', () => {
  const text = `${'before '.repeat(500)}lantern${' after'.repeat(500)}`;

  expect(formatExcerpt(text, 'lantern')).toMatch(/^…(before ){6}\[lantern\]( after){33}…$/);
});

it('shows the longest term when the terms are far apart', () => {
  const text = `The ${'long '.repeat(100)}corridor`;

  expect(formatExcerpt(text, 'the corridor')).toContain('[corridor]');
});

it('keeps the match near the start in text without spaces', () => {
  const text = `${'夢'.repeat(1000)}水${'夢'.repeat(1000)}`;

  expect(formatExcerpt(text, '水')).toMatch(/^…夢{1,60}\[水\]夢{1,300}…$/);
});

it('never changes the text that it highlights', () => {
  const anyText = fc.string({ unit: 'binary' });
  fc.assert(
    fc.property(anyText, anyText, anyText, (prefix, query, suffix) => {
      const segments = highlightTerms(prefix + query + suffix, parseQuery(query));

      expect(segments.map(({ text }) => text).join('')).toBe(prefix + query + suffix);
    }),
  );
});
