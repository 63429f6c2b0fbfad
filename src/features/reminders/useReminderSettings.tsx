import { DateTimeDialog, useDialogs } from '@/components';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useGuardedAction } from '@/hooks/useGuardedAction';
import { usePermissionExplanation } from '@/hooks/usePermissionExplanation';
import { useTranslation } from '@/i18n';
import { useUpdateUserSettingsMutation, useUserSettingsQuery } from '@/queries/userSettings';

import { DEFAULT_REMINDER_TIME, parseReminderTime, toReminderTime } from './reminderTime';
import { useNotificationPermissionQuery } from './useNotificationPermissionQuery';

interface ReminderSettings {
  /** Null while the reminder is off. */
  time: Date | null;
  isPermissionMissing: boolean;
  setIsEnabled(isEnabled: boolean): void;
  changeTime(): void;
  requestPermission(): void;
}

/** Edits the journal's setting. `useReminderSync` passes it on to the system. */
export function useReminderSettings(): ReminderSettings {
  const { t } = useTranslation();
  const { reminderScheduler } = useDependencies();
  const { showDialog } = useDialogs();
  const explainPermission = usePermissionExplanation('reminders');
  const reminderTime = useUserSettingsQuery().data?.reminderTime;
  const { mutateAsync: updateSettings } = useUpdateUserSettingsMutation();
  const permissionQuery = useNotificationPermissionQuery();
  const runAction = useGuardedAction(async (action: () => Promise<unknown>) => {
    await action();
  });

  async function requestPermission(): Promise<boolean> {
    const isGranted = await reminderScheduler.requestPermission();
    await permissionQuery.refetch();
    if (!isGranted) {
      await explainPermission();
    }
    return isGranted;
  }

  async function selectTime(): Promise<void> {
    const time = await showDialog<Date | null>((close) => (
      <DateTimeDialog
        title={t('reminders.time')}
        mode="time"
        initialValue={parseReminderTime(reminderTime ?? DEFAULT_REMINDER_TIME)}
        onClose={close}
      />
    ));
    if (time) {
      await updateSettings({ reminderTime: toReminderTime(time) });
    }
  }

  async function setIsEnabled(isEnabled: boolean): Promise<void> {
    if (!isEnabled) {
      await updateSettings({ reminderTime: null });
    } else if (await requestPermission()) {
      await selectTime();
    }
  }

  return {
    time: reminderTime ? parseReminderTime(reminderTime) : null,
    isPermissionMissing: permissionQuery.data === false,
    setIsEnabled: (isEnabled) => runAction(() => setIsEnabled(isEnabled)),
    changeTime: () => runAction(selectTime),
    requestPermission: () => runAction(requestPermission),
  };
}
