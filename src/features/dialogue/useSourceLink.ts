import { useNavigation } from '@react-navigation/native';

import type { ButtonAction } from '@/components/controls/Button';
import { useTranslation } from '@/i18n';
import type { Conversation } from '@/types/entities';

/** The link back to the dream or word test that a conversation started from, if any. */
export function useSourceLink({ sourceId, systemPromptKey }: Conversation): ButtonAction | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (sourceId === null) {
    return null;
  }
  if (systemPromptKey === 'dream') {
    return {
      icon: 'moon',
      label: t('dialogue.source.dream'),
      onPress: () => navigation.navigate('DreamDetail', { dreamId: sourceId }, { pop: true }),
    };
  }
  return {
    icon: 'droplet',
    label: t('dialogue.source.associationTest'),
    onPress: () => navigation.navigate('AssociationResult', { sessionId: sourceId }, { pop: true }),
  };
}
