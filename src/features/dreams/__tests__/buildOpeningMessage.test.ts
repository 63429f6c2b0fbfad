import { SUPPORTED_LOCALES } from '@/i18n';
import { createTranslate } from '@/i18n/createTranslate';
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
