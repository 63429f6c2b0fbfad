import { getDreamQuote } from '@/features/safety/getDreamQuote';
import type { Translate } from '@/i18n';
import type { Dream } from '@/types/entities';
import { truncateText } from '@/utils/codePoints';

import { getAssociation } from './tags/tagNames';

// With the templates, the image and the quote, this stays within the free plan's 1,000 characters.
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
    t('dreams.conversation.narrative', { text: getDreamQuote(dream) }),
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}
