import { useNavigation } from '@react-navigation/native';

import { Sheet, useDialogs } from '@/components';
import { useGuardedAction } from '@/hooks/useGuardedAction';
import { useTranslation } from '@/i18n';
import { useSwitchPersonaMutation } from '@/queries/conversations';
import type { Conversation } from '@/types/entities';

import { PersonaOptions, type PersonaChoice } from './PersonaOptions';

/** Returns a function that asks for a persona and switches `conversation` to it. */
export function usePersonaSwitch(conversation: Conversation): () => void {
  const { t } = useTranslation();
  const { showDialog } = useDialogs();
  const { mutateAsync: switchPersona } = useSwitchPersonaMutation(conversation.id);
  const navigation = useNavigation();

  async function choosePersona(): Promise<void> {
    const choice = await showDialog<PersonaChoice | null>((close) => (
      <Sheet title={t('dialogue.switch.title')} onClose={() => close(null)}>
        <PersonaOptions currentPersonaId={conversation.personaId} onChoose={close} />
      </Sheet>
    ));
    if (choice?.isLocked) {
      navigation.navigate('Paywall', { reason: 'persona' });
    } else if (choice && choice.personaId !== conversation.personaId) {
      await switchPersona(choice.personaId);
    }
  }

  return useGuardedAction(choosePersona);
}
