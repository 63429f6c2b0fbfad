import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RowContent, RowGroup, type IconName } from '@/components';
import { useTranslation } from '@/i18n';

import { TABLE_NAMES, type TableName } from '../journalTables';
import type { JournalComparison } from './compareJournal';

const TABLE_ICONS: Record<TableName, IconName> = {
  conversations: 'message-circle',
  messages: 'align-left',
  dreams: 'moon',
  associationSessions: 'droplet',
  associationItems: 'list',
  memoryItems: 'feather',
  drafts: 'edit-3',
};

interface TableCountsProps {
  comparison: JournalComparison;
  /** How the missing rows are described: before the restore, or after it. */
  missingLabel: 'missing' | 'added';
}

/** One row for each table that the export has rows of. */
export function TableCounts({ comparison, missingLabel }: TableCountsProps): ReactNode {
  const { t } = useTranslation();

  function describeCounts(table: TableName): string {
    return (['missing', 'identical', 'differing'] as const)
      .filter((group) => comparison[group][table].length > 0)
      .map((group) =>
        t(`backup.counts.${group === 'missing' ? missingLabel : group}`, {
          rowCount: comparison[group][table].length,
        }),
      )
      .join(' · ');
  }

  const tables = TABLE_NAMES.filter((table) => describeCounts(table) !== '');
  if (tables.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      {tables.map((table) => (
        <View key={table} accessible>
          <RowContent
            icon={TABLE_ICONS[table]}
            label={t(`backup.tables.${table}`)}
            description={describeCounts(table)}
          />
        </View>
      ))}
    </RowGroup>
  );
}
