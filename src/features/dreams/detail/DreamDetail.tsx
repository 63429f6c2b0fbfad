import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionRow, ConversationLinks, RowGroup, ScrollContent } from '@/components';
import { useMemoryItemComposer } from '@/features/memory/useMemoryItemComposer';
import { useScrollToTarget } from '@/hooks/useScrollToTarget';
import { useTranslation } from '@/i18n';
import type { DreamSection } from '@/navigation/routes/dreams';
import { spacing } from '@/theme';
import type { Dream } from '@/types/entities';

import { InterpretationSection } from '../interpretation/InterpretationSection';
import { TagSection } from '../tags/TagSection';
import { useDreamConversation } from '../useDreamConversation';
import { AssociationSection } from './AssociationSection';
import { DeleteDreamRow } from './DeleteDreamRow';
import { NarrativeSection } from './NarrativeSection';

const SECTIONS = [
  ['narrative', NarrativeSection],
  ['associations', AssociationSection],
  ['interpretation', InterpretationSection],
  ['tags', TagSection],
] as const;

interface DreamDetailProps {
  dream: Dream;
  initialSection?: DreamSection;
  sectionFraction?: number;
}

export function DreamDetail({
  dream,
  initialSection,
  sectionFraction,
}: DreamDetailProps): ReactNode {
  const { t } = useTranslation();
  const [scrollRef, { onGroupLayout, onTargetLayout }] = useScrollToTarget(sectionFraction);
  const startConversation = useDreamConversation(dream);
  const composeMemoryItem = useMemoryItemComposer();
  return (
    <ScrollContent ref={scrollRef}>
      <View onLayout={onGroupLayout} style={styles.sections}>
        {SECTIONS.map(([name, Section]) => (
          <View key={name} onLayout={name === initialSection ? onTargetLayout : undefined}>
            <Section dream={dream} />
          </View>
        ))}
      </View>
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
      <ConversationLinks sourceId={dream.id} heading={t('dreams.conversation.links')} />
      <DeleteDreamRow dreamId={dream.id} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.lg },
});
