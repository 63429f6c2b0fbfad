import fc from 'fast-check';

import { IncrementalJsonParser } from '../archive/IncrementalJsonParser';

function parseInChunks(text: string, chunkLength: number) {
  const parser = new IncrementalJsonParser();
  for (let start = 0; start < text.length; start += chunkLength) {
    parser.addText(text.slice(start, start + chunkLength));
  }
  return parser.getDocument();
}

it('agrees with JSON.parse wherever the text is split', () => {
  const syntaxText = fc.string({ unit: fc.constantFrom(...'{}[]"\\,a') });
  const row = fc.oneof(fc.jsonValue(), fc.record({ text: syntaxText, rowIndex: fc.nat(2) }));
  const document = fc.record({ note: syntaxText, user: row, rows: fc.array(row) });

  fc.assert(
    fc.property(document, fc.nat(4), fc.integer({ min: 1, max: 20 }), (value, indent, length) => {
      const text = JSON.stringify(value, null, indent);

      expect(parseInChunks(text, length)).toEqual(JSON.parse(text));
    }),
  );
});

it.each(['', '{"a":[{}', '{"a":[{"b":1', '{"a":[{b:1}]}', '{"a":[{}{}]}', '{"a":[{},]}', '{}}'])(
  'throws for %j',
  (text) => {
    expect(() => parseInChunks(text, 3)).toThrow();
  },
);
