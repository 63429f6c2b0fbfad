import type { ReactNode } from 'react';

import { Screen, ScrollContent, ThemedText } from '@/components';
import { useDependencies } from '@/contexts/DependenciesContext';
import { PersonaOptions, type PersonaChoice } from '@/features/dialogue/personas/PersonaOptions';
import { useGuardedAction } from '@/hooks/useGuardedAction';
import { useTranslation } from '@/i18n';
import type { RouteProps } from '@/navigation/routes';
import { useStartConversationMutation } from '@/queries/conversations';

export function PersonaPickerScreen({ navigation, route }: RouteProps<'PersonaPicker'>): ReactNode {
  const { t } = useTranslation();
  const { crypto } = useDependencies();
  const { mutateAsync: startConversation } = useStartConversationMutation();
  const origin = route.params?.origin;

  const openConversation = useGuardedAction(async ({ personaId, isLocked }: PersonaChoice) => {
    // A tap during the closing transition would delete the new conversation, which is still empty.
    if (!navigation.isFocused()) {
      return;
    }
    if (isLocked) {
      return navigation.navigate('Paywall', { reason: 'persona' });
    }
    const conversationId = crypto.createUuid();
    await startConversation({
      id: conversationId,
      personaId,
      systemPromptKey: origin?.systemPromptKey ?? 'dialogue',
      sourceId: origin?.sourceId ?? null,
      draftBody: origin?.openingMessage,
    });
    navigation.replace('Conversation', { conversationId });
  });

  return (
    <Screen hasStars title={t('dialogue.picker.title')} onBack={navigation.goBack}>
      <ScrollContent>
        <PersonaOptions onChoose={openConversation} />
        <ThemedText variant="bodySmall" color="textSecondary" align="center">
          {t('dialogue.picker.hint')}
        </ThemedText>
      </ScrollContent>
    </Screen>
  );
}
