import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Icon, PersonaEmblem, ThemedText, useIsShortScreen } from '@/components';
import { useTranslation } from '@/i18n';
import { spacing } from '@/theme';
import type { Conversation } from '@/types/entities';

import { AiNotice } from './AiNotice';
import { useSourceLink } from '../useSourceLink';

const QUESTION_KEYS = ['first', 'second', 'third'] as const;

interface ConversationIntroProps {
  conversation: Conversation;
  isEmpty: boolean;
  onChooseQuestion: (question: string) => void;
}

/** What precedes the first message. The AI notice is last, so a small screen always shows it. */
export function ConversationIntro({
  conversation,
  isEmpty,
  onChooseQuestion,
}: ConversationIntroProps): ReactNode {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const sourceLink = useSourceLink(conversation);
  const { personaId } = conversation;
  const isNew = isEmpty && conversation.status === 'active';
  const questions = QUESTION_KEYS.map((key) => t(`dialogue.openings.${personaId}.${key}`));
  return (
    <View style={styles.intro}>
      {isNew && (
        <View style={styles.persona}>
          {!isShortScreen && <PersonaEmblem personaId={personaId} size={152} />}
          <ThemedText variant="heading" align="center">
            {t(`personas.${personaId}.description`)}
          </ThemedText>
        </View>
      )}
      {sourceLink && (
        <Button {...sourceLink} variant="secondary" size="small" style={styles.sourceLink} />
      )}
      {isNew &&
        !sourceLink &&
        questions.map((question) => (
          <Card
            key={question}
            accessibilityLabel={question}
            onPress={() => onChooseQuestion(question)}
            style={styles.question}
          >
            <ThemedText style={styles.questionText}>{question}</ThemedText>
            <Icon name="corner-right-down" size={16} color="textSecondary" />
          </Card>
        ))}
      <AiNotice instant={conversation.startedAt} />
    </View>
  );
}

const styles = StyleSheet.create({
  intro: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
  persona: { alignItems: 'center', marginBottom: spacing.md, paddingHorizontal: spacing.lg },
  sourceLink: { alignSelf: 'center' },
  question: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  questionText: { flex: 1 },
});
