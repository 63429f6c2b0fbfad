import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components';
import { useTranslation } from '@/i18n';
import { spacing } from '@/theme';

import { RecordingPulse } from './RecordingPulse';
import { useDictation, type DictationTarget } from './useDictation';

/** The microphone of a text input. It is absent unless the phone transcribes without a network. */
export function DictationButton(target: DictationTarget): ReactNode {
  const { t } = useTranslation();
  const { isSupported, isRecording, startRecording, stopRecording } = useDictation(target);
  if (!isSupported && !isRecording) {
    return null;
  }
  return (
    <View style={styles.container}>
      {isRecording && <RecordingPulse />}
      <IconButton
        icon={isRecording ? 'pause' : 'mic'}
        variant={isRecording ? 'danger' : 'text'}
        accessibilityLabel={t(isRecording ? 'dictation.stop' : 'dictation.start')}
        disabled={target.disabled}
        onPress={isRecording ? stopRecording : startRecording}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Leaves room for the pulse.
  container: { marginRight: spacing.sm },
});
