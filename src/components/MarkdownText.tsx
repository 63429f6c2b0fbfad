import { useMemo, type ReactNode } from 'react';
import type { TextStyle } from 'react-native';
import Markdown, { MarkdownIt } from 'react-native-markdown-display';

import { fontFamilies, spacing, textStyles, useTheme, type Palette } from '@/theme';

// An allowlist: images, links and HTML stay plain text, so AI output cannot load anything.
const parser = MarkdownIt('zero').enable([
  'blockquote',
  'emphasis',
  'escape',
  'heading',
  'list',
  'newline',
]);

export function MarkdownText({ text }: { text: string }): ReactNode {
  const { colors } = useTheme();
  const styles = useMemo(() => createMarkdownStyles(colors), [colors]);
  return (
    <Markdown markdownit={parser} style={styles}>
      {text}
    </Markdown>
  );
}

function createMarkdownStyles(colors: Palette): Record<string, TextStyle> {
  const heading = { ...textStyles.heading, marginTop: spacing.sm };
  return {
    body: { ...textStyles.reading, color: colors.text },
    paragraph: { marginTop: spacing.xs, marginBottom: spacing.sm },
    strong: { fontFamily: fontFamilies.semiBold, fontWeight: 'normal' },
    blockquote: {
      backgroundColor: 'transparent',
      borderColor: colors.accent,
      borderLeftWidth: 2,
      paddingLeft: spacing.md,
    },
    heading1: heading,
    heading2: heading,
    heading3: heading,
    heading4: heading,
    heading5: heading,
    heading6: heading,
  };
}
