import type { ReactNode } from 'react';

import { ActionRow, RowGroup, ToggleRow } from '@/components';
import { useTranslation } from '@/i18n';

import { useReminderSettings } from './useReminderSettings';

export function ReminderSection(): ReactNode {
  const { t, formatDate } = useTranslation();
  const { time, isPermissionMissing, setIsEnabled, changeTime, requestPermission } =
    useReminderSettings();
  return (
    <RowGroup
      title={t('reminders.title')}
      footnote={
        time ? t('reminders.footnote', { body: t('reminders.notificationBody') }) : undefined
      }
    >
      <ToggleRow
        role="switch"
        icon="sunrise"
        label={t('reminders.label')}
        description={t('reminders.description')}
        isChecked={time !== null}
        onChange={setIsEnabled}
      />
      {time && (
        <ActionRow
          icon="clock"
          label={t('reminders.time')}
          description={formatDate(time, 'time')}
          onPress={changeTime}
        />
      )}
      {time && isPermissionMissing && (
        <ActionRow
          icon="bell-off"
          label={t('reminders.permission.title')}
          description={t('reminders.permission.blocked')}
          isDestructive
          onPress={requestPermission}
        />
      )}
    </RowGroup>
  );
}
