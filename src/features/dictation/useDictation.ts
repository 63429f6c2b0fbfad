import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useToasts } from '@/components';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useIsLocked } from '@/features/lock/LockContext';
import { useAppStateChange } from '@/hooks/useAppStateChange';
import { useGuardedAction } from '@/hooks/useGuardedAction';
import { usePermissionExplanation } from '@/hooks/usePermissionExplanation';
import { useTranslation } from '@/i18n';
import type { SpeechSession } from '@/types/speechRecognizer';

import { appendTranscript } from './appendTranscript';

export interface DictationTarget {
  value: string;
  onChangeText: (text: string) => void;
  disabled?: boolean;
}

interface Dictation {
  isSupported: boolean;
  isRecording: boolean;
  startRecording(): void;
  stopRecording(): void;
}

/** Appends recognized speech to `value` while it is spoken. */
export function useDictation({ value, onChangeText, disabled }: DictationTarget): Dictation {
  const { t, locale } = useTranslation();
  const { speechRecognizer } = useDependencies();
  const { showErrorMessage } = useToasts();
  const explainPermission = usePermissionExplanation('dictation');
  const isFocused = useIsFocused();
  const isLocked = useIsLocked();
  const languageQuery = useQuery({
    queryKey: ['dictationLanguage', locale],
    queryFn: () => speechRecognizer.findLanguageTag(locale),
  });
  const [activeLanguageTag, setActiveLanguageTag] = useState<string | null>(null);
  const [expectedValue, setExpectedValue] = useState(value);
  const sessionRef = useRef<SpeechSession>(null);
  const isRecording = activeLanguageTag !== null;

  // Typing or sending ends the recording, because its next result would undo that change.
  if (value !== expectedValue) {
    setExpectedValue(value);
    setActiveLanguageTag(null);
  }
  if (isRecording && (!isFocused || isLocked || disabled)) {
    setActiveLanguageTag(null);
  }
  useAppStateChange((status) => {
    if (status === 'background') {
      setActiveLanguageTag(null);
    }
  });

  const writeText = useEffectEvent((text: string) => {
    setExpectedValue(text);
    onChangeText(text);
  });

  const startSession = useEffectEvent((languageTag: string) => {
    let committedText = value;
    return speechRecognizer.startSession(languageTag, {
      onResult({ transcript, isFinal }) {
        const text = appendTranscript(committedText, transcript);
        if (isFinal) {
          committedText = text;
        }
        writeText(text);
      },
      onEnd(failure) {
        setActiveLanguageTag(null);
        if (failure) {
          showErrorMessage(t(`dictation.${failure}`));
        }
      },
    });
  });

  useEffect(() => {
    if (activeLanguageTag !== null) {
      const session = startSession(activeLanguageTag);
      sessionRef.current = session;
      return () => session.abort();
    }
  }, [activeLanguageTag]);

  async function requestRecording(): Promise<void> {
    if (!(await speechRecognizer.requestPermission())) {
      return explainPermission();
    }
    // The system may have removed the language's model since the button appeared.
    const { data: languageTag } = await languageQuery.refetch({ throwOnError: true });
    if (!languageTag) {
      return showErrorMessage(t('dictation.unavailable'));
    }
    setActiveLanguageTag(languageTag);
  }

  return {
    isSupported: Boolean(languageQuery.data),
    isRecording,
    startRecording: useGuardedAction(requestRecording),
    stopRecording: () => sessionRef.current?.stop(),
  };
}
