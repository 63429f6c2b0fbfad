import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** Returns the current instant as ISO 8601 in UTC. */
export function getCurrentInstant(): string {
  return new Date().toISOString();
}

/** Returns the local calendar date of `date` as `YYYY-MM-DD`. */
export function toCalendarDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

/** Returns local noon on `calendarDate`. `new Date('YYYY-MM-DD')` would be midnight in UTC. */
export function parseCalendarDate(calendarDate: string): Date {
  return parseISO(`${calendarDate}T12:00`);
}
