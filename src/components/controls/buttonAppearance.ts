import type { Palette } from '@/theme';

import type { TextColor } from '../ThemedText';

export type ButtonVariant = 'primary' | 'secondary' | 'text' | 'danger';

interface ButtonAppearance {
  backgroundColor: string;
  borderColor: string;
  contentColor: TextColor;
}

export function getButtonAppearance(
  variant: ButtonVariant,
  colors: Palette,
  isDisabled = false,
): ButtonAppearance {
  const fillColor = isDisabled ? colors.accentDisabled : colors.accent;
  switch (variant) {
    case 'primary':
      return { backgroundColor: fillColor, borderColor: fillColor, contentColor: 'onAccent' };
    case 'secondary':
      return { backgroundColor: colors.card, borderColor: colors.border, contentColor: 'text' };
    case 'text':
      return { backgroundColor: 'transparent', borderColor: 'transparent', contentColor: 'accent' };
    case 'danger':
      return {
        backgroundColor: colors.dangerTint,
        borderColor: colors.danger,
        contentColor: 'danger',
      };
  }
}
