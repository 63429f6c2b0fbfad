import { subDays } from 'date-fns/subDays';

import type { PatternPeriod } from '@/navigation/routes/dreams';
import type { CalendarDate } from '@/types/entities';
import { toCalendarDate } from '@/utils/dates';

/** Returns the first date of `period`, whose last day is today. All time has no first date. */
export function getPeriodStartDate(period: PatternPeriod, now: Date): CalendarDate | undefined {
  return period === 'allTime' ? undefined : toCalendarDate(subDays(now, period - 1));
}
