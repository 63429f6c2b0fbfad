import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Icon, ThemedText, useDialogs } from '@/components';
import { AiLabel } from '@/features/safety/AiLabel';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useTranslation } from '@/i18n';
import type { NewMemoryItem } from '@/queries/memoryItems';
import { MIN_TOUCH_SIZE, spacing, useTheme } from '@/theme';

import { MemoryItemSheet } from '../editor/MemoryItemSheet';
import { ItemActionButton } from '../ItemActionButton';
import { KIND_ICONS } from '../memoryKinds';
import { ReportButton } from '../ReportButton';
import { useCreateMemoryItem } from '../useCreateMemoryItem';

interface SuggestionCardProps {
  candidate: NewMemoryItem;
  isInteractive: boolean;
  onDismiss: () => void;
}

export function SuggestionCard({
  candidate,
  isInteractive,
  onDismiss,
}: SuggestionCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { showDialog } = useDialogs();
  const createItem = useCreateMemoryItem();
  const [savedItem, setSavedItem] = useState<NewMemoryItem | null>(null);
  const { kind, text } = savedItem ?? candidate;

  const acceptCandidate = useSingleFlight(async () => {
    if (await createItem(candidate)) {
      setSavedItem(candidate);
    }
  });

  const editCandidate = useSingleFlight(async () => {
    setSavedItem(
      await showDialog<NewMemoryItem | null>((close) => (
        <MemoryItemSheet item={candidate} onClose={close} />
      )),
    );
  });

  return (
    <Card
      style={[
        styles.card,
        savedItem && { borderColor: colors.accent },
        !isInteractive && styles.inert,
      ]}
    >
      <View style={styles.row}>
        <Icon name={KIND_ICONS[kind]} size={16} color="accent" />
        <ThemedText variant="label" color="accent" style={styles.label}>
          {t(`memory.kinds.${kind}.name`)}
        </ThemedText>
        <AiLabel />
        <View style={styles.trailingActions}>
          <ReportButton kind={candidate.kind} text={candidate.text} />
        </View>
      </View>
      <ThemedText variant="heading">{text}</ThemedText>
      {savedItem ? (
        <View style={[styles.row, styles.footer]}>
          <Icon name="check-circle" size={18} color="accent" />
          <ThemedText variant="label">{t('memory.suggestions.accepted')}</ThemedText>
        </View>
      ) : (
        <View style={[styles.row, styles.footer]}>
          <Button
            size="small"
            icon="check"
            label={t('memory.suggestions.accept')}
            accessibilityLabel={t('memory.suggestions.acceptItem', { text })}
            onPress={acceptCandidate}
            style={styles.label}
          />
          <View style={styles.trailingActions}>
            <ItemActionButton
              icon="edit-2"
              labelKey="memory.item.edit"
              text={text}
              onPress={editCandidate}
            />
            <ItemActionButton
              icon="x"
              labelKey="memory.suggestions.dismissItem"
              text={text}
              onPress={onDismiss}
            />
          </View>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xs },
  inert: { pointerEvents: 'none' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: MIN_TOUCH_SIZE },
  footer: { marginTop: spacing.md },
  label: { flexShrink: 1 },
  trailingActions: { flexDirection: 'row', marginLeft: 'auto', marginRight: -spacing.md },
});
