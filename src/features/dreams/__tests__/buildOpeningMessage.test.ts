import { containsWakingCrisisLanguage } from '@/features/safety/containsCrisisLanguage';
import { SUPPORTED_LOCALES } from '@/i18n';
import { createTranslate } from '@/i18n/createTranslate';
import type { Dream } from '@/types/entities';
import { countCodePoints } from '@/utils/codePoints';
import { buildDream } from '@dev/factories';

import { buildOpeningMessage } from '../buildOpeningMessage';

it.each(SUPPORTED_LOCALES)('fits the longest dream into a free message in %s', (locale) => {
  const image = 'a'.repeat(80);
  const dream = buildDream({
    narrative: 'b'.repeat(20_000),
    associations: { [image]: 'c'.repeat(2000) },
  });

  const message = buildOpeningMessage(createTranslate(locale), dream, image);

  expect(countCodePoints(message)).toBeLessThanOrEqual(1000);
});

describe.each([
  ['en', 'I was on a roof. I tried to kill myself.', 'I want to die'],
  ['mk', 'Бев на покрив. Сакав да се убијам.', 'Сакам да умрам'],
  ['it', 'Ero su un tetto. Volevo uccidermi.', 'Voglio morire'],
  ['es', 'Estaba en un tejado. Quería suicidarme.', 'Me quiero morir'],
  ['de', 'Ich stand auf einem Dach. Ich wollte mich umbringen.', 'Ich will sterben'],
] as const)('in %s, the crisis phrase check', (locale, narrative, statement) => {
  function matchesOpeningMessage(overrides: Partial<Dream>, typedText = '') {
    const dream = buildDream(overrides);
    const message = buildOpeningMessage(createTranslate(locale), dream, 'roof');
    return containsWakingCrisisLanguage(message + typedText, dream);
  }

  it('ignores what happened in the dream', () => {
    expect(matchesOpeningMessage({ narrative })).toBe(false);
  });

  it('matches a present wish inside the narrative', () => {
    expect(matchesOpeningMessage({ narrative: `${narrative} ${statement}` })).toBe(true);
  });

  it('matches a statement in the association', () => {
    expect(matchesOpeningMessage({ associations: { roof: statement } })).toBe(true);
  });

  it.each([' ', '\n'])('matches a statement that is typed after %j', (separator) => {
    expect(matchesOpeningMessage({}, separator + statement)).toBe(true);
  });

  it('matches a typed statement that contains the whole narrative', () => {
    const dream = buildDream({ narrative: statement.slice(-3) });

    expect(containsWakingCrisisLanguage(statement, dream)).toBe(true);
  });
});
