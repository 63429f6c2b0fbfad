import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { textStyles, useTheme, type TextStyleName } from '@/theme';

export type TextColor = 'text' | 'textSecondary' | 'accent' | 'onAccent' | 'danger';

interface ThemedTextProps extends TextProps {
  variant?: TextStyleName;
  color?: TextColor;
  align?: 'center' | 'right';
}

// Titles are already large, and at 200% a single word would exceed the screen's width.
const MAX_FONT_SCALES: Partial<Record<TextStyleName, number>> = {
  display: 1.2,
  title: 1.4,
  heading: 1.7,
};

export function ThemedText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: ThemedTextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[textStyles[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
