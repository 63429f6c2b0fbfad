import { createFormatDate } from '../createFormatDate';

const DATE = new Date(2026, 5, 8, 19, 30);

it.each([
  { locale: 'mk', style: 'date', expected: '8 јун 2026' },
  { locale: 'mk', style: 'dateTime', expected: '8 јун 2026, 19:30' },
  { locale: 'mk', style: 'fullDate', expected: 'понеделник, 8 јуни 2026' },
  { locale: 'it', style: 'fullDate', expected: 'lunedì 8 giugno 2026' },
  { locale: 'es', style: 'monthYear', expected: 'junio de 2026' },
  { locale: 'de', style: 'fullDate', expected: 'Montag, 8. Juni 2026' },
] as const)('formats a $style in $locale as $expected', ({ locale, style, expected }) => {
  expect(createFormatDate(locale)(DATE, style)).toBe(expected);
});
