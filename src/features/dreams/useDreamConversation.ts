import { useNavigation } from '@react-navigation/native';

import { useTranslation } from '@/i18n';
import type { Dream } from '@/types/entities';

import { buildOpeningMessage } from './buildOpeningMessage';

/** Returns a function that starts a conversation about one image, or about the whole dream. */
export function useDreamConversation(dream: Dream): (image?: string) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (image) =>
    navigation.navigate('PersonaPicker', {
      origin: {
        systemPromptKey: 'dream',
        sourceId: dream.id,
        openingMessage: buildOpeningMessage(t, dream, image),
      },
    });
}
