import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemedText } from '@/components';
import { CrisisLink } from '@/features/safety/CrisisLink';
import { ReportAiTextButton } from '@/features/safety/ReportAiTextButton';
import { spacing } from '@/theme';
import type { Message, PersonaId } from '@/types/entities';

import { RememberButton } from './RememberButton';
import { ReplyHeader } from './ReplyHeader';

interface PersonaReplyProps {
  message: Message;
  personaId: PersonaId;
}

export function PersonaReply({ message, personaId }: PersonaReplyProps): ReactNode {
  return (
    <View>
      <ReplyHeader personaId={personaId} />
      <ThemedText selectable variant="reading">
        {message.body}
      </ThemedText>
      <View style={styles.actions}>
        <RememberButton message={message} />
        <ReportAiTextButton kind="reply" text={message.body} />
        {message.safetyFlag && <CrisisLink />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginLeft: -spacing.md,
  },
});
