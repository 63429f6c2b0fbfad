import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { Button, TextField } from '@/components';
import { useIsLocked } from '@/features/lock/LockContext';
import { useTranslation } from '@/i18n';
import { radii, spacing } from '@/theme';

const MAX_RESPONSE_LENGTH = 80;

interface ResponseFieldProps {
  response: string;
  onChange: (response: string) => void;
  onSubmit: () => void;
}

/** One input serves every word, so the keyboard stays open for the whole test. */
export function ResponseField({ response, onChange, onSubmit }: ResponseFieldProps): ReactNode {
  const { t } = useTranslation();
  const isLocked = useIsLocked();
  const input = useRef<TextInput>(null);

  useEffect(() => {
    if (!isLocked) {
      input.current?.focus();
    }
  }, [isLocked]);

  function submitAndRefocus(): void {
    input.current?.focus();
    onSubmit();
  }

  return (
    <TextField
      ref={input}
      label={t('associationTest.test.response')}
      value={response}
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
      submitBehavior="submit"
      blurOnSubmit={false}
      enterKeyHint="next"
      maxLength={MAX_RESPONSE_LENGTH}
      autoFocus
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      trailing={
        <Button
          size="small"
          label={t('associationTest.test.next')}
          onPress={submitAndRefocus}
          style={styles.button}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  button: { margin: spacing.xs, borderRadius: radii.input - spacing.xs },
});
