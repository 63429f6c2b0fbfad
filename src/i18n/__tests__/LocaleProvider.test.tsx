import { renderHook } from '@testing-library/react-native';
import { useCalendars, type Calendar } from 'expo-localization';

import { LocaleProvider, useTranslation } from '../LocaleProvider';

const EVENING = new Date(2026, 2, 15, 19, 30);

it.each([
  { locale: 'en', uses24hourClock: true, style: 'time', expected: '19:30' },
  { locale: 'en', uses24hourClock: true, style: 'dateTime', expected: 'Mar 15, 2026, 19:30' },
  { locale: 'es', uses24hourClock: false, style: 'time', expected: '7:30 PM' },
  { locale: 'en', uses24hourClock: null, style: 'time', expected: '7:30 PM' },
  { locale: 'de', uses24hourClock: null, style: 'time', expected: '19:30' },
] as const)(
  'formats a $style in $locale as $expected when uses24hourClock is $uses24hourClock',
  ({ locale, uses24hourClock, style, expected }) => {
    jest.mocked(useCalendars).mockReturnValue([{ uses24hourClock } as Calendar]);

    const { result } = renderHook(useTranslation, {
      wrapper: ({ children }) => <LocaleProvider preference={locale}>{children}</LocaleProvider>,
    });

    expect(result.current.formatDate(EVENING, style)).toBe(expected);
  },
);
