import type { DailyReminder, ReminderScheduler } from '@/types/reminderScheduler';

export class FakeReminderScheduler implements ReminderScheduler {
  /** A request changes `undetermined` to `granted`. */
  permission: 'undetermined' | 'granted' | 'denied' = 'granted';
  scheduledReminder: DailyReminder | null = null;
  private hasPendingTap = false;
  private onTap: (() => void) | null = null;

  async hasPermission(): Promise<boolean> {
    return this.permission === 'granted';
  }

  async requestPermission(): Promise<boolean> {
    if (this.permission === 'undetermined') {
      this.permission = 'granted';
    }
    return this.hasPermission();
  }

  async scheduleReminder(reminder: DailyReminder): Promise<void> {
    this.scheduledReminder = reminder;
  }

  async cancelReminder(): Promise<void> {
    this.scheduledReminder = null;
    this.hasPendingTap = false;
  }

  subscribeToTaps(onTap: () => void): () => void {
    this.onTap = onTap;
    if (this.hasPendingTap) {
      this.tapReminder();
    }
    return () => {
      this.onTap = null;
    };
  }

  tapReminder(): void {
    this.hasPendingTap = this.onTap === null;
    this.onTap?.();
  }
}
