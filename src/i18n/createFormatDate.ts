import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enUS as en } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { it } from 'date-fns/locale/it';
import { mk } from 'date-fns/locale/mk';

import type { Locale } from '@/types/api';

const DATE_LOCALES = { en, mk, it, es, de };

const DATE_PATTERNS = {
  date: 'PP',
  fullDate: 'PPPP',
  monthYear: 'LLLL y',
  shortWeekday: 'EEE',
};

// date-fns pads the Macedonian day with a zero, and Spanish needs "de" between month and year.
const DATE_PATTERN_OVERRIDES: Partial<Record<Locale, Partial<typeof DATE_PATTERNS>>> = {
  mk: { date: 'd MMM y', fullDate: 'EEEE, d MMMM y' },
  es: { monthYear: "LLLL 'de' y" },
};

type DateStyle = keyof typeof DATE_PATTERNS | 'time' | 'dateTime';

/** Formats in the phone's time zone. Convert a calendar date with `parseCalendarDate` first. */
export type FormatDate = (date: Date, style: DateStyle) => string;

/** `uses24HourClock` is the phone's setting. If it is null, `locale` decides. */
export function createFormatDate(
  locale: Locale,
  uses24HourClock: boolean | null = null,
): FormatDate {
  const time = getTimePattern(uses24HourClock);
  const datePatterns = { ...DATE_PATTERNS, ...DATE_PATTERN_OVERRIDES[locale] };
  const patterns = { ...datePatterns, time, dateTime: `${datePatterns.date}, ${time}` };
  return (date, style) => format(date, patterns[style], { locale: DATE_LOCALES[locale] });
}

function getTimePattern(uses24HourClock: boolean | null): string {
  if (uses24HourClock === null) {
    return 'p';
  }
  return uses24HourClock ? 'HH:mm' : 'h:mm a';
}
