import { SUPPORTED_LOCALES } from '@/i18n';

import { isStopCommand } from '../isStopCommand';

describe.each(SUPPORTED_LOCALES)('in %s', (locale) => {
  it.each(['stop', ' Stop ', 'STOP.', '“stop”', 'stop…\n', 'Стоп!'])('accepts %j', (text) => {
    expect(isStopCommand(text, locale)).toBe(true);
  });
});

it.each([
  ['it', 'Basta.'],
  ['es', '¡Basta!'],
  ['es', 'para'],
  ['es', 'ALTO'],
  ['de', 'Stopp'],
] as const)('accepts the %s word %j', (locale, text) => {
  expect(isStopCommand(text, locale)).toBe(true);
});

it.each([
  ['it', 'alto'],
  ['mk', 'para'],
  ['en', 'basta'],
] as const)('in %s rejects %j, the word of another locale', (locale, text) => {
  expect(isStopCommand(text, locale)).toBe(false);
});

it.each(['', '...', 'I cannot stop', 'stop it', 'stopped', 'non-stop', 'stop 2'])(
  'rejects %j',
  (text) => {
    expect(isStopCommand(text, 'en')).toBe(false);
  },
);
