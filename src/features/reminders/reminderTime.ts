import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

export const DEFAULT_REMINDER_TIME = '07:30';

// Today's date would shift a time that a daylight saving change skips.
const REFERENCE_DATE = '2026-01-15';

/** Converts `HH:mm` to a date with that local time. */
export function parseReminderTime(time: string): Date {
  return parseISO(`${REFERENCE_DATE}T${time}`);
}

export function toReminderTime(date: Date): string {
  return format(date, 'HH:mm');
}
