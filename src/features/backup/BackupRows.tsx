import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ActionRow } from '@/components';
import { useTranslation } from '@/i18n';
import { useUserSettingsQuery } from '@/queries/userSettings';

import { useExport } from './export/useExport';

export function BackupRows(): ReactNode {
  const { t, formatDate } = useTranslation();
  const navigation = useNavigation();
  const shareExport = useExport();
  const settings = useUserSettingsQuery().data;
  const exportStatus = settings?.lastExportedAt
    ? t('backup.export.lastExported', {
        date: formatDate(new Date(settings.lastExportedAt), 'dateTime'),
      })
    : t('backup.export.neverExported');
  return (
    <>
      <ActionRow
        icon="archive"
        trailingIcon="share"
        label={t('backup.export.action')}
        description={settings && `${t('backup.export.plaintext')}\n${exportStatus}`}
        onPress={shareExport}
      />
      <ActionRow
        icon="rotate-ccw"
        label={t('backup.restore.action')}
        onPress={() => navigation.navigate('Restore')}
      />
    </>
  );
}
