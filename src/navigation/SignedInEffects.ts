import { useLocaleSync } from '@/features/auth/useLocaleSync';
import { usePendingReplyCleanup } from '@/features/dialogue/sending/pendingReplies';
import { useReminderNavigation } from '@/features/reminders/useReminderNavigation';
import { useReminderSync } from '@/features/reminders/useReminderSync';
import { useEntitlementSync } from '@/features/subscription/useEntitlementSync';

/** Runs the signed-in app's effects. As a separate component, it re-renders no screen. */
export function SignedInEffects(): null {
  useLocaleSync();
  useEntitlementSync();
  useReminderSync();
  useReminderNavigation();
  usePendingReplyCleanup();
  return null;
}
