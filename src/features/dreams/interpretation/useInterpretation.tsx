import { useNavigation } from '@react-navigation/native';

import { useDialogs, useToasts } from '@/components';
import { useAiAccess } from '@/features/auth/useAiAccess';
import { useCrisisSignal } from '@/features/safety/useCrisisSignal';
import { usePlan } from '@/features/subscription/usePlan';
import { useTranslation } from '@/i18n';
import { hasErrorCode } from '@/services/ApiError';
import type { Dream } from '@/types/entities';

import { AssociationPrompt, type AssociationPromptChoice } from './AssociationPrompt';
import { useInterpretationRequest, type InterpretationRequest } from './useInterpretationRequest';

interface Interpretation extends Omit<InterpretationRequest, 'sendRequest'> {
  /** Checks access, the plan's limit and the dream's associations, then sends the request. */
  interpretDream(): Promise<void>;
}

export function useInterpretation(dream: Dream): Interpretation {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showDialog } = useDialogs();
  const { showError, showErrorMessage } = useToasts();
  const requestAiAccess = useAiAccess();
  const { remainingInterpretationCount } = usePlan();
  const { hasRecentCrisisSignal } = useCrisisSignal();
  const { sendRequest, ...requestState } = useInterpretationRequest(dream, handleError);

  function handleLimitReached(): void {
    if (navigation.isFocused() && !hasRecentCrisisSignal) {
      navigation.navigate('Paywall', { reason: 'interpretationLimit' });
    } else {
      showErrorMessage(t('dreams.interpretation.limitReached'));
    }
  }

  function handleError(error: Error): void {
    if (hasErrorCode(error, 'interpretation_limit_reached')) {
      handleLimitReached();
    } else {
      showError(error);
    }
  }

  async function interpretDream(): Promise<void> {
    if (!(await requestAiAccess())) {
      return;
    }
    if (remainingInterpretationCount === 0) {
      return handleLimitReached();
    }
    if (Object.values(dream.associations).some((text) => text !== '')) {
      return sendRequest();
    }
    const choice = await showDialog<AssociationPromptChoice>((close) => (
      <AssociationPrompt onClose={close} />
    ));
    if (choice === 'interpret') {
      sendRequest();
    } else if (choice === 'addAssociation') {
      navigation.navigate('DreamEditor', { dreamId: dream.id, shouldAddAssociation: true });
    }
  }

  return { ...requestState, interpretDream };
}
