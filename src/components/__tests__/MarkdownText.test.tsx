import { render, screen } from '@testing-library/react-native';

import { MarkdownText } from '../MarkdownText';

it('renders emphasis without its markers', () => {
  render(<MarkdownText text="The **water** rises" />);

  expect(screen.getByText('The water rises')).toBeOnTheScreen();
});

it.each([
  ['an image', '![moon](https://example.com/moon.png)'],
  ['a link', '[moon](https://example.com)'],
  ['an autolink', '<https://example.com>'],
  ['HTML', '<img src="https://example.com/moon.png">'],
])('renders %s as plain text', (_description, text) => {
  render(<MarkdownText text={text} />);

  expect(screen.getByText(text)).toBeOnTheScreen();
});
