import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ThemedText } from '@/components';
import { InlineLink } from '@/components/controls/InlineLink';
import { useMemoryItemComposer } from '@/features/memory/useMemoryItemComposer';
import { useTranslation } from '@/i18n';
import { spacing, useTheme } from '@/theme';
import type { AssociationItem } from '@/types/entities';

import { NoteEditor } from './NoteEditor';
import { describeFlaggedItem } from '../resultTexts';

interface WordReflectionProps {
  item: AssociationItem;
  initialDraftBody: string;
}

/** A flagged word's note and actions. The editor opens at once if the note has a draft. */
export function WordReflection({ item, initialDraftBody }: WordReflectionProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const composeMemoryItem = useMemoryItemComposer();
  const [editor, setEditor] = useState(
    initialDraftBody === '' ? null : { draftBody: initialDraftBody },
  );
  const { sessionId: sourceId, stimulus, note } = item;
  const text = describeFlaggedItem(item, t);

  function getLabelProps(label: string): { label: string; accessibilityLabel: string } {
    return { label, accessibilityLabel: `${label}: ${stimulus}` };
  }

  function startConversation(): void {
    navigation.navigate('PersonaPicker', {
      origin: { systemPromptKey: 'associationTest', sourceId, openingMessage: text },
    });
  }

  if (editor) {
    return <NoteEditor item={item} draftBody={editor.draftBody} onClose={() => setEditor(null)} />;
  }
  return (
    <View>
      {note !== '' && (
        <ThemedText style={[styles.note, { borderColor: colors.accent }]}>{note}</ThemedText>
      )}
      <InlineLink
        icon="edit-2"
        {...getLabelProps(
          t(note === '' ? 'associationTest.note.add' : 'associationTest.note.edit'),
        )}
        onPress={() => setEditor({ draftBody: '' })}
      />
      <View style={styles.actions}>
        <Button
          variant="secondary"
          size="small"
          icon="message-circle"
          {...getLabelProps(t('associationTest.result.talk'))}
          onPress={startConversation}
          style={styles.action}
        />
        <Button
          variant="secondary"
          size="small"
          icon="bookmark"
          {...getLabelProps(t('memory.remember'))}
          onPress={() => composeMemoryItem({ text, sourceType: 'association', sourceId })}
          style={styles.action}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: spacing.xs, paddingLeft: spacing.md, borderLeftWidth: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  action: { flexGrow: 1, flexShrink: 1 },
});
