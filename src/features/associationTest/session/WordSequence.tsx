import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ProgressBar, ThemedText } from '@/components';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTranslation } from '@/i18n';
import type { SessionDetails } from '@/queries/associationSessions';
import { spacing } from '@/theme';

import { ElapsedTime } from './ElapsedTime';
import { ResponseField } from './ResponseField';
import { useAssociationTest } from './useAssociationTest';

interface WordSequenceProps {
  session: SessionDetails;
  stimuli: string[];
  onComplete: () => void;
}

export function WordSequence({ session, stimuli, onComplete }: WordSequenceProps): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { wordIndex, response, setResponse, submitResponse, getElapsedMs } = useAssociationTest(
    session,
    stimuli,
  );
  const isPractice = wordIndex === null;
  const isComplete = wordIndex === stimuli.length;
  const word = isPractice ? t('associationTest.test.practiceWord') : stimuli[wordIndex];
  useAnnouncement(word);

  // An effect, because navigation is blocked until the cleared response has rendered.
  const handleComplete = useEffectEvent(onComplete);
  useEffect(() => {
    if (isComplete) {
      handleComplete();
    }
  }, [isComplete]);

  if (isComplete) {
    return null;
  }
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={styles.container}
    >
      <ProgressBar
        fraction={(wordIndex ?? session.items.length) / stimuli.length}
        accessibilityLabel={t('associationTest.test.progress')}
      />
      <View style={styles.status}>
        <ThemedText variant="caption" color={isPractice ? 'accent' : 'textSecondary'}>
          {isPractice
            ? t('associationTest.test.practice')
            : t('associationTest.test.position', {
                position: wordIndex + 1,
                total: stimuli.length,
              })}
        </ThemedText>
        {!isPractice && <ElapsedTime key={wordIndex} getElapsedMs={getElapsedMs} />}
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.wordArea}
      >
        <ThemedText
          role="heading"
          variant="display"
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.word}
        >
          {word}
        </ThemedText>
      </ScrollView>
      <View style={{ paddingBottom: bottom + spacing.lg }}>
        <ResponseField response={response} onChange={setResponse} onSubmit={submitResponse} />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.gutter },
  status: { flexDirection: 'row', justifyContent: 'space-between' },
  wordArea: { flexGrow: 1, justifyContent: 'center' },
  word: { fontSize: 52, lineHeight: 68 },
});
