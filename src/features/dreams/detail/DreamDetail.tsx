import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ActionRow, RowGroup, ScrollContent } from '@/components';
import { useMemoryItemComposer } from '@/features/memory/useMemoryItemComposer';
import { useTranslation } from '@/i18n';
import type { DreamSection } from '@/navigation/routes/dreams';
import type { Dream } from '@/types/entities';

import { InterpretationSection } from '../interpretation/InterpretationSection';
import { TagSection } from '../tags/TagSection';
import { useDreamConversation } from '../useDreamConversation';
import { AssociationSection } from './AssociationSection';
import { ConversationLinks } from './ConversationLinks';
import { DeleteDreamRow } from './DeleteDreamRow';
import { NarrativeSection } from './NarrativeSection';
import { useSectionScroll } from './useSectionScroll';

const SECTIONS = [
  ['narrative', NarrativeSection],
  ['associations', AssociationSection],
  ['interpretation', InterpretationSection],
  ['tags', TagSection],
] as const;

interface DreamDetailProps {
  dream: Dream;
  initialSection?: DreamSection;
}

export function DreamDetail({ dream, initialSection }: DreamDetailProps): ReactNode {
  const { t } = useTranslation();
  const { scrollViewRef, handleSectionLayout } = useSectionScroll(initialSection);
  const startConversation = useDreamConversation(dream);
  const composeMemoryItem = useMemoryItemComposer();
  return (
    <ScrollContent ref={scrollViewRef}>
      {SECTIONS.map(([name, Section]) => (
        <View key={name} onLayout={(event) => handleSectionLayout(name, event)}>
          <Section dream={dream} />
        </View>
      ))}
      <RowGroup>
        <ActionRow
          icon="message-circle"
          label={t('dreams.conversation.speakWithDream')}
          onPress={() => startConversation()}
        />
        <ActionRow
          icon="bookmark"
          label={t('memory.remember')}
          onPress={() =>
            composeMemoryItem({ text: dream.narrative, sourceType: 'dream', sourceId: dream.id })
          }
        />
      </RowGroup>
      <ConversationLinks dreamId={dream.id} />
      <DeleteDreamRow dreamId={dream.id} />
    </ScrollContent>
  );
}
