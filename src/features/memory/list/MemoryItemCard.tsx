import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Notice, ThemedText } from '@/components';
import { AiLabel } from '@/features/safety/AiLabel';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useTranslation } from '@/i18n';
import { spacing } from '@/theme';
import type { MemoryItem, Stored } from '@/types/entities';

import { ItemActionButton } from '../ItemActionButton';
import { MemoryItemText } from '../MemoryItemText';
import { ReportButton } from '../ReportButton';
import { SourceLink } from '../SourceLink';
import { useMemoryItemDeletion } from '../useMemoryItemDeletion';

interface MemoryItemCardProps {
  item: Stored<MemoryItem>;
  isShared: boolean;
  isMemoryEnabled: boolean;
}

export const MemoryItemCard = memo(function MemoryItemCard({
  item,
  isShared,
  isMemoryEnabled,
}: MemoryItemCardProps): ReactNode {
  const { t, formatDate } = useTranslation();
  const navigation = useNavigation();
  const deleteItem = useSingleFlight(useMemoryItemDeletion());
  const iconColor = isShared ? 'accent' : 'textSecondary';
  return (
    <Card style={styles.card}>
      <View style={[styles.row, styles.header]}>
        <Icon name={isShared ? 'eye' : 'eye-off'} size={14} color={iconColor} />
        <ThemedText variant="caption" color="textSecondary" style={styles.flexibleText}>
          {t(isShared ? 'memory.item.shared' : 'memory.item.notShared')}
        </ThemedText>
        {item.isAiGenerated && <AiLabel />}
        <ThemedText variant="caption" color="textSecondary">
          {formatDate(new Date(item.updatedAt), 'date')}
        </ThemedText>
      </View>
      <MemoryItemText item={item} />
      {item.isWithheld && <Notice icon="eye-off" message={t('memory.item.withheld')} />}
      <View style={[styles.row, styles.footer]}>
        <View style={styles.flexibleText}>
          <SourceLink item={item} />
        </View>
        <View style={styles.actions}>
          {item.isAiGenerated && !item.isUnreadable && (
            <ReportButton kind={item.kind} text={item.text} />
          )}
          {isMemoryEnabled && !item.isUnreadable && (
            <ItemActionButton
              icon="edit-2"
              labelKey="memory.item.edit"
              text={item.text}
              onPress={() => navigation.navigate('MemoryEditor', { memoryItemId: item.id })}
            />
          )}
          <ItemActionButton
            icon="trash-2"
            labelKey="memory.item.delete"
            text={item.isUnreadable ? t('common.unreadable') : item.text}
            onPress={() => deleteItem(item)}
          />
        </View>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  header: { columnGap: spacing.sm, marginBottom: spacing.sm },
  footer: { marginTop: spacing.xs },
  flexibleText: { flexGrow: 1, flexBasis: 120 },
  actions: { flexDirection: 'row', marginLeft: 'auto', marginRight: -spacing.md },
});
