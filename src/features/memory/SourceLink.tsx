import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ThemedText } from '@/components';
import { InlineLink } from '@/components/controls/InlineLink';
import { useTranslation } from '@/i18n';
import type { MemoryItem } from '@/types/entities';

const SOURCE_ICONS = {
  conversation: 'message-circle',
  dream: 'moon',
  association: 'droplet',
} as const;

export function SourceLink({ item }: { item: MemoryItem }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sourceType, sourceId } = item;

  if (sourceType === 'manual' || sourceId === null) {
    const manualKey = item.isAiGenerated ? 'memory.source.items' : 'memory.source.manual';
    return (
      <ThemedText variant="bodySmall" color="textSecondary">
        {t(sourceType === 'manual' ? manualKey : 'memory.source.deleted')}
      </ThemedText>
    );
  }

  const openSource = {
    conversation: () =>
      navigation.navigate('Conversation', { conversationId: sourceId }, { pop: true }),
    dream: () => navigation.navigate('DreamDetail', { dreamId: sourceId }),
    association: () => navigation.navigate('AssociationResult', { sessionId: sourceId }),
  }[sourceType];
  return (
    <InlineLink
      icon={SOURCE_ICONS[sourceType]}
      label={t(`memory.source.${sourceType}`)}
      onPress={openSource}
    />
  );
}
