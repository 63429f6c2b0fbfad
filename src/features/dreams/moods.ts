import type { Translate, TranslationKey } from '@/i18n';

export const MOODS = [1, 2, 3, 4, 5];
export const DEFAULT_MOOD = 3;

export function getMoodLabel(mood: number, t: Translate): string {
  return t(`dreams.moods.${mood}` as TranslationKey);
}
