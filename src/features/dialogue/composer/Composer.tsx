import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { StyleSheet, useWindowDimensions, View, type TextInput } from 'react-native';

import { IconButton, ThemedTextInput } from '@/components';
import { DictationButton } from '@/features/dictation/DictationButton';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useTranslation } from '@/i18n';
import { MIN_TOUCH_SIZE, radii, spacing, useTheme } from '@/theme';
import type { Conversation } from '@/types/entities';
import { countCodePoints } from '@/utils/codePoints';

import { ComposerStatus } from './ComposerStatus';
import { useMessageDraft, type MessageDraft } from './useMessageDraft';
import type { MessageSender } from '../sending/useMessageSender';

const MAX_INPUT_HEIGHT_FRACTION = 0.18;

export interface ComposerHandle extends Pick<MessageDraft, 'insertQuestion' | 'restoreMessage'> {
  focusInput(): void;
}

interface ComposerProps {
  ref: Ref<ComposerHandle>;
  conversation: Conversation;
  initialText: string;
  sender: MessageSender;
}

/** Owns the draft's state, so that typing renders nothing outside it. */
export function Composer({ ref, conversation, initialText, sender }: ComposerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const { text, changeText, removeSentText, insertQuestion, restoreMessage } = useMessageDraft(
    conversation.id,
    initialText,
  );
  const isOffline = useIsOffline();
  const inputRef = useRef<TextInput>(null);
  const body = text.trim();

  useImperativeHandle(ref, () => ({
    insertQuestion,
    restoreMessage,
    focusInput: () => inputRef.current?.focus(),
  }));

  return (
    <View style={styles.composer}>
      <ComposerStatus
        conversation={conversation}
        length={countCodePoints(body)}
        hasCrisisSignal={sender.hasRecentCrisisSignal}
      />
      <View
        style={[
          styles.frame,
          { backgroundColor: colors.surface, borderColor: colors.controlBorder },
        ]}
      >
        <ThemedTextInput
          ref={inputRef}
          multiline
          aria-label={t('dialogue.composer.label')}
          placeholder={t('dialogue.composer.placeholder')}
          editable={!isOffline}
          value={text}
          onChangeText={changeText}
          style={[
            styles.input,
            isOffline && styles.disabledInput,
            { maxHeight: height * MAX_INPUT_HEIGHT_FRACTION },
          ]}
        />
        <DictationButton value={text} onChangeText={changeText} disabled={isOffline} />
        {/* Enabled offline and during a reply, so a stop command or crisis phrase still acts. */}
        <IconButton
          icon="arrow-up"
          variant="primary"
          accessibilityLabel={t('dialogue.composer.send')}
          disabled={body === ''}
          onPress={() => sender.sendMessage(body, () => removeSentText(body))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { flexShrink: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  frame: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    padding: spacing.xs,
    borderRadius: radii.sheet + spacing.xs,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingTop: 11,
    paddingBottom: 11,
  },
  disabledInput: { opacity: 0.7 },
});
