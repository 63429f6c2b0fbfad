import { useEffect, useEffectEvent } from 'react';

import { useToasts } from '@/components';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useAppStateChange } from '@/hooks/useAppStateChange';
import { useTranslation } from '@/i18n';
import { useUserSettingsQuery } from '@/queries/userSettings';

import { parseReminderTime } from './reminderTime';
import { useNotificationPermissionQuery } from './useNotificationPermissionQuery';

/**
 * Keeps the system's schedule equal to the open journal's setting, in the current language.
 * A deleted journal is replaced by one whose reminder is off, which cancels the schedule.
 */
export function useReminderSync(): void {
  const { t } = useTranslation();
  const { reminderScheduler } = useDependencies();
  const { showErrorMessage } = useToasts();
  const reminderTime = useUserSettingsQuery().data?.reminderTime;
  const { data: hasPermission, refetch: refetchPermission } = useNotificationPermissionQuery();
  const showFailure = useEffectEvent(() => showErrorMessage(t('reminders.updateFailed')));

  useAppStateChange((status) => {
    if (status === 'active') {
      void refetchPermission();
    }
  });

  useEffect(() => {
    async function updateSchedule(): Promise<void> {
      if (reminderTime === null) {
        await reminderScheduler.cancelReminder();
      } else if (reminderTime !== undefined && hasPermission) {
        const time = parseReminderTime(reminderTime);
        await reminderScheduler.scheduleReminder({
          hour: time.getHours(),
          minute: time.getMinutes(),
          body: t('reminders.notificationBody'),
          channelName: t('reminders.label'),
        });
      }
    }
    updateSchedule().catch(() => showFailure());
  }, [hasPermission, reminderScheduler, reminderTime, t]);
}
