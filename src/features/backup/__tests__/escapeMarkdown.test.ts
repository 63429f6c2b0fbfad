import fc from 'fast-check';
import { MarkdownIt } from 'react-native-markdown-display';

import { escapeEmbeddedContent, escapeLine, escapeText } from '../export/escapeMarkdown';

const markdown = MarkdownIt({ html: true });

const markdownSyntax = fc.string({
  size: 'medium',
  unit: fc.constantFrom(...'\\`*_~[]()<>|&#!+-=:.1a \t\r\n', '\n\n', '    ', '&amp;', '<b>', '---'),
});

function removeWhitespace(text: string) {
  return text.replace(/\s/g, '');
}

it('renders any text as itself, in plain paragraphs', () => {
  fc.assert(
    fc.property(markdownSyntax, (text) => {
      const html = markdown.render(escapeText(text)).replace(/<\/?p>|<br>/g, '');

      expect(removeWhitespace(html)).toBe(removeWhitespace(markdown.utils.escapeHtml(text)));
    }),
    { numRuns: 1000 },
  );
});

it('keeps line breaks and paragraphs', () => {
  expect(markdown.render(escapeText('a\nb\r\nc\n\nd'))).toBe('<p>a<br>\nb<br>\nc</p>\n<p>d</p>\n');
});

it('leaves ordinary punctuation unescaped', () => {
  const text = 'It was 3.5 km (or more) - a well-known road! "Why?"';

  expect(escapeText(text)).toBe(text);
});

it('keeps a title with several lines inside its heading', () => {
  expect(markdown.render(`# ${escapeLine('One\n# two #')}`)).toBe('<h1>One # two #</h1>\n');
});

it.each(['![a](https://example.com/a)', '\\![a](a)', '\\<img src="a">', '<img src="a">'])(
  'renders no image for %s in an interpretation',
  (text) => {
    expect(markdown.render(escapeEmbeddedContent(text))).not.toContain('<img');
  },
);

it('keeps the emphasis of an interpretation', () => {
  expect(markdown.render(escapeEmbeddedContent('**water**'))).toContain('<strong>water</strong>');
});
