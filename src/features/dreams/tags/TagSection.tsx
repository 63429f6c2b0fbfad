import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Chip, ThemedText } from '@/components';
import { SectionCard } from '@/components/layout/SectionCard';
import { useTranslation } from '@/i18n';
import { spacing } from '@/theme';
import type { Dream } from '@/types/entities';

import { ChipRow } from './ChipRow';
import { TAG_KINDS } from './tagNames';
import { useTagEditing } from './useTagEditing';

export function TagSection({ dream }: { dream: Dream }): ReactNode {
  const { t } = useTranslation();
  const { openAddSheet, openActionSheet } = useTagEditing(dream);
  return (
    <SectionCard title={t('dreams.tags.title')}>
      <ThemedText variant="bodySmall" color="textSecondary">
        {t(dream.images.length > 0 ? 'dreams.tags.hint' : 'dreams.tags.emptyHint')}
      </ThemedText>
      {TAG_KINDS.map((kind) => (
        <ChipRow key={kind} label={t(`dreams.tags.${kind}.title`)}>
          {dream[kind].map((name) => (
            <Chip key={name} label={name} onPress={() => openActionSheet({ kind, name })} />
          ))}
          <Button
            variant="text"
            size="small"
            icon="plus"
            label={t('dreams.tags.add')}
            accessibilityLabel={t(`dreams.tags.${kind}.add`)}
            onPress={() => openAddSheet(kind)}
            style={styles.addButton}
          />
        </ChipRow>
      ))}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  addButton: { paddingHorizontal: spacing.xs },
});
