import type { ReactNode } from 'react';
import { Text, useWindowDimensions } from 'react-native';

import { ThemedText } from '@/components';
import { fontFamilies, useTheme } from '@/theme';

import type { TextSegment } from './buildExcerpt';

const LINE_COUNT = 3;

interface HighlightedTextProps {
  segments: TextSegment[];
  variant: 'heading' | 'body';
}

export function HighlightedText({ segments, variant }: HighlightedTextProps): ReactNode {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  if (segments.length === 0) {
    return null;
  }
  const matchStyle = {
    color: colors.accent,
    backgroundColor: colors.accentTint,
    fontFamily: variant === 'body' ? fontFamilies.semiBold : fontFamilies.serif,
  };
  return (
    // Larger text gets more lines, so that the match is still within them.
    <ThemedText variant={variant} numberOfLines={Math.ceil(LINE_COUNT * fontScale)}>
      {segments.map(({ text, isMatch }, index) =>
        isMatch ? (
          <Text key={index} style={matchStyle}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </ThemedText>
  );
}
