import * as Notifications from 'expo-notifications';

import { deviceReminderScheduler } from '../deviceReminderScheduler';

const REMINDER = { hour: 6, minute: 45, body: 'A quiet moment', channelName: 'Reminder' };
let mockLastResponse: object | null = null;

// The mock has no push function, so that any use of one fails these tests.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  getLastNotificationResponse: () => mockLastResponse,
  clearLastNotificationResponse: () => (mockLastResponse = null),
}));

const scheduleNotification = jest.mocked(Notifications.scheduleNotificationAsync);

it('schedules a silent local notification for every day', async () => {
  await deviceReminderScheduler.scheduleReminder(REMINDER);

  expect(scheduleNotification.mock.lastCall?.[0]).toMatchObject({
    content: { body: 'A quiet moment', sound: false },
    trigger: { type: 'daily', hour: 6, minute: 45 },
  });
});

it('cancels the notification that it scheduled', async () => {
  await deviceReminderScheduler.scheduleReminder(REMINDER);

  await deviceReminderScheduler.cancelReminder();

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(
    scheduleNotification.mock.lastCall?.[0].identifier,
  );
});

it('reports an earlier tap to the first subscriber only', () => {
  mockLastResponse = {};
  const onTap = jest.fn();

  deviceReminderScheduler.subscribeToTaps(onTap);
  deviceReminderScheduler.subscribeToTaps(onTap);

  expect(onTap).toHaveBeenCalledTimes(1);
});

it('forgets a pending tap when the reminder is cancelled', async () => {
  mockLastResponse = {};
  const onTap = jest.fn();

  await deviceReminderScheduler.cancelReminder();
  deviceReminderScheduler.subscribeToTaps(onTap);

  expect(onTap).not.toHaveBeenCalled();
});
