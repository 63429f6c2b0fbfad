import { useSyncExternalStore, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ThemedText } from '@/components';
import { useTranslation } from '@/i18n';
import { MIN_TOUCH_SIZE, useTheme } from '@/theme';

import { ReplyHeader } from './ReplyHeader';
import type { PendingReply } from '../sending/PendingReply';

/** A screen reader gets one fixed label here, and hears the text once the reply is complete. */
export function StreamingReply({ pendingReply }: { pendingReply: PendingReply }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { personaId, subscribe, getText } = pendingReply;
  const text = useSyncExternalStore(subscribe, getText);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('dialogue.message.writing', { persona: t(`personas.${personaId}.name`) })}
    >
      <ReplyHeader personaId={personaId} />
      {text !== '' && <ThemedText variant="reading">{text}</ThemedText>}
      <ActivityIndicator aria-hidden color={colors.persona[personaId]} style={styles.indicator} />
    </View>
  );
}

const styles = StyleSheet.create({
  // As high as the actions that replace it, so the text does not move when the reply completes.
  indicator: { alignSelf: 'flex-start', height: MIN_TOUCH_SIZE },
});
