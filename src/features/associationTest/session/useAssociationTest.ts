import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useRef, useState } from 'react';

import { useToasts } from '@/components';
import { useDiscardConfirmation } from '@/features/memory/useDiscardConfirmation';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import type { SessionDetails } from '@/queries/associationSessions';

import { isEmptyResponse } from '../latencyStatistics';
import { useSaveAnswerMutation } from './sessionMutations';
import { useWordTimer } from './useWordTimer';

// Nobody reads a word and decides to pass sooner than this.
const DOUBLE_TAP_WINDOW_MS = 600;

interface AssociationTest {
  /** Null during the untimed practice word, and `stimuli.length` once the test is complete. */
  wordIndex: number | null;
  response: string;
  setResponse: (response: string) => void;
  submitResponse: () => Promise<void>;
  getElapsedMs: () => number;
}

/** A resumed test also starts with practice, so that opening the keyboard is never timed. */
export function useAssociationTest(session: SessionDetails, stimuli: string[]): AssociationTest {
  const navigation = useNavigation();
  const { showError } = useToasts();
  const confirmDiscard = useDiscardConfirmation();
  const { mutateAsync: saveAnswer } = useSaveAnswerMutation();
  const [wordIndex, setWordIndex] = useState<number | null>(null);
  const [response, setResponse] = useState('');
  const { getElapsedMs, restartTimer } = useWordTimer(wordIndex);
  // Kept after a failed write, so that the time spent on the error does not count as a pause.
  const unsavedLatencyMs = useRef<number | null>(null);

  usePreventRemove(wordIndex !== null && !isEmptyResponse(response), async ({ data }) => {
    if (await confirmDiscard()) {
      navigation.dispatch(data.action);
    } else {
      restartTimer();
    }
  });

  function showWord(index: number): void {
    unsavedLatencyMs.current = null;
    setResponse('');
    setWordIndex(index);
  }

  async function submitResponse(): Promise<void> {
    if (wordIndex === null) {
      void impactAsync(ImpactFeedbackStyle.Light);
      return showWord(session.items.length);
    }
    const stimulus = stimuli[wordIndex];
    const latencyMs = unsavedLatencyMs.current ?? getElapsedMs();
    const isSecondTap = isEmptyResponse(response) && latencyMs < DOUBLE_TAP_WINDOW_MS;
    if (stimulus === undefined || isSecondTap) {
      return;
    }
    void impactAsync(ImpactFeedbackStyle.Light);
    try {
      await saveAnswer({
        sessionId: session.id,
        index: wordIndex,
        stimulus,
        response: response.trim(),
        latencyMs,
      });
      showWord(wordIndex + 1);
    } catch (error) {
      unsavedLatencyMs.current = latencyMs;
      showError(error);
    }
  }

  return {
    wordIndex,
    response,
    setResponse,
    submitResponse: useSingleFlight(submitResponse),
    getElapsedMs,
  };
}
