import { checkBirthYear } from '../age/checkBirthYear';

it.each([
  ['1900', 'adult'],
  ['2009', 'adult'],
  [' 1990 ', 'adult'],
  ['2010', 'underage'],
  ['2027', 'underage'],
  ['2028', 'invalid'],
  ['1899', 'invalid'],
  ['90', 'invalid'],
  ['2e3', 'invalid'],
  ['199O', 'invalid'],
  ['', 'invalid'],
])('classifies "%s" as %s in 2027', (text, expected) => {
  expect(checkBirthYear(text, 2027)).toBe(expected);
});
