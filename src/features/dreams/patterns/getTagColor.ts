import type { Tag } from '@/navigation/routes/dreams';
import type { Palette } from '@/theme';

export function getTagColor(kind: Tag['kind'], colors: Palette): string {
  return kind === 'images' ? colors.persona.mirror : colors.accent;
}
