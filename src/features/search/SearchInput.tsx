import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { Icon, IconButton, ThemedTextInput } from '@/components';
import { useTranslation } from '@/i18n';
import { MIN_TOUCH_SIZE, radii, spacing, useTheme } from '@/theme';

const MAX_QUERY_LENGTH = 200;

interface SearchInputProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchInput({ value, onChangeText }: SearchInputProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const inputRef = useRef<TextInput>(null);

  function clearText(): void {
    onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <View
      style={[styles.frame, { backgroundColor: colors.card, borderColor: colors.controlBorder }]}
    >
      <Icon name="search" size={18} color="textSecondary" />
      <ThemedTextInput
        ref={inputRef}
        role="searchbox"
        aria-label={t('search.inputLabel')}
        placeholder={t('common.search')}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="x"
          variant="text"
          iconColor="textSecondary"
          accessibilityLabel={t('search.clear')}
          onPress={clearText}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  input: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.sm },
});
