// expo-notifications contacts a push service only after a push token or topic has been requested.

import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { ReminderScheduler } from '@/types/reminderScheduler';

const REMINDER_ID = 'dailyReminder';

export const deviceReminderScheduler: ReminderScheduler = {
  hasPermission: async () => (await getPermissionsAsync()).granted,

  requestPermission: async () =>
    (await requestPermissionsAsync({ ios: { allowAlert: true } })).granted,

  async scheduleReminder({ hour, minute, body, channelName }) {
    if (Platform.OS === 'android') {
      await setNotificationChannelAsync(REMINDER_ID, {
        name: channelName,
        importance: AndroidImportance.DEFAULT,
        sound: null,
        enableVibrate: false,
        showBadge: false,
      });
    }
    await scheduleNotificationAsync({
      identifier: REMINDER_ID,
      content: { body, sound: false },
      trigger: { type: SchedulableTriggerInputTypes.DAILY, hour, minute, channelId: REMINDER_ID },
    });
  },

  async cancelReminder() {
    clearLastNotificationResponse();
    await cancelScheduledNotificationAsync(REMINDER_ID);
    await dismissAllNotificationsAsync();
  },

  subscribeToTaps(onTap) {
    function consumeLastTap(): void {
      if (getLastNotificationResponse()) {
        clearLastNotificationResponse();
        onTap();
      }
    }
    const subscription = addNotificationResponseReceivedListener(consumeLastTap);
    consumeLastTap();
    return () => subscription.remove();
  },
};
