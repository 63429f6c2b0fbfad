export interface DailyReminder {
  hour: number;
  minute: number;
  body: string;
  /** Names the reminder in Android's notification settings. */
  channelName: string;
}

/** The app's one local notification. */
export interface ReminderScheduler {
  hasPermission(): Promise<boolean>;
  /** Returns whether notifications are allowed, after prompting if the system still allows it. */
  requestPermission(): Promise<boolean>;
  /** Replaces the scheduled reminder, if there is one. */
  scheduleReminder(reminder: DailyReminder): Promise<void>;
  /** Also removes a delivered reminder, and forgets a tap that no listener has received. */
  cancelReminder(): Promise<void>;
  /** Reports each tap once, including one made before this call. Returns the unsubscriber. */
  subscribeToTaps(onTap: () => void): () => void;
}
