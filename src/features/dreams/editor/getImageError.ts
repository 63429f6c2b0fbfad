import type { Translate } from '@/i18n';

import { getLengthError, MAX_TAG_LENGTH } from '../dreamLimits';
import type { DreamFormValues } from './dreamFormValues';
import { isSameName } from '../tags/tagNames';

/** Validates the image of the association at `index`. A wholly blank row is valid. */
export function getImageError(
  associations: DreamFormValues['associations'],
  index: number,
  t: Translate,
): string | undefined {
  const { image = '', text = '' } = associations[index] ?? {};
  if (image.trim() === '') {
    return text.trim() === '' ? undefined : t('dreams.errors.imageRequired');
  }
  if (associations.slice(0, index).some((earlier) => isSameName(earlier.image, image))) {
    return t('dreams.errors.duplicateImage');
  }
  return getLengthError(image, MAX_TAG_LENGTH, t);
}
