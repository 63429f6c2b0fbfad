import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';

const ENTITY_TYPES = ['dream', 'conversation', 'message', 'session', 'item', 'memoryItem'] as const;

/** Returns a UUID that depends only on its arguments, so that one entity can refer to another. */
export function getSampleId(entityType: (typeof ENTITY_TYPES)[number], serial: number): string {
  const suffix = String(serial).padStart(12, '0');
  return `0000000${ENTITY_TYPES.indexOf(entityType)}-0000-4000-8000-${suffix}`;
}

export function getSampleInstant(now: Date, daysAgo: number, hours: number, minutes = 0): string {
  return set(subDays(now, daysAgo), { hours, minutes, seconds: 0, milliseconds: 0 }).toISOString();
}
