import type { Translate } from '@/i18n';
import type { Dream } from '@/types/entities';
import { truncateText } from '@/utils/codePoints';

import { getAssociation } from './tags/tagNames';

// Together with the templates and the image, these stay within the free plan's 1,000 characters.
const NARRATIVE_EXCERPT_LENGTH = 550;
const ASSOCIATION_EXCERPT_LENGTH = 200;

/** Returns the first message of a conversation about `image`, or about the whole dream. */
export function buildOpeningMessage(t: Translate, dream: Dream, image?: string): string {
  const association = image === undefined ? '' : getAssociation(dream, image);
  const paragraphs = [
    image === undefined
      ? t('dreams.conversation.dreamOpening')
      : t('dreams.conversation.imageOpening', { image }),
    association &&
      t('dreams.conversation.association', {
        text: truncateText(association, ASSOCIATION_EXCERPT_LENGTH),
      }),
    t('dreams.conversation.narrative', {
      text: truncateText(dream.narrative, NARRATIVE_EXCERPT_LENGTH),
    }),
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}
