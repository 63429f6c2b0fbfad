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
  dateTime: 'PP, p',
  time: 'p',
  monthYear: 'LLLL y',
  shortMonth: 'LLL',
  shortWeekday: 'EEE',
};

/** Formats in the phone's time zone. Convert a calendar date with `parseCalendarDate` first. */
export type FormatDate = (date: Date, style: keyof typeof DATE_PATTERNS) => string;

export function createFormatDate(locale: Locale): FormatDate {
  return (date, style) => format(date, DATE_PATTERNS[style], { locale: DATE_LOCALES[locale] });
}
