import { selectLocale } from '../supportedLocales';

it.each([
  [['mk', 'en'], 'mk'],
  [['fr', null, 'it'], 'it'],
  [['ja'], 'en'],
])('selects from the device languages %j the locale %s', (languageCodes, expected) => {
  expect(selectLocale(languageCodes)).toBe(expected);
});
