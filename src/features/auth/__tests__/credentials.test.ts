import { extractCodeDigits, isValidEmail, isValidPassword } from '../credentials';

describe('isValidEmail', () => {
  it.each(['ana@example.com', ' Ana+dreams@Mail.Example.com ', 'ана@пример.мкд'])(
    'accepts "%s"',
    (email) => {
      expect(isValidEmail(email)).toBe(true);
    },
  );

  it.each(['', 'ana', 'ana@example', 'ana@example..com', 'a na@example.com', 'a@b@example.com'])(
    'rejects "%s"',
    (email) => {
      expect(isValidEmail(email)).toBe(false);
    },
  );
});

describe('isValidPassword', () => {
  it.each([
    ['7 letters', false, 'a'.repeat(7)],
    ['8 letters', true, 'a'.repeat(8)],
    ['129 letters', false, 'a'.repeat(129)],
    ['4 emoji', false, '🌙'.repeat(4)],
    ['128 emoji', true, '🌙'.repeat(128)],
    ['4 letters with combining accents', false, 'e\u0301'.repeat(4)],
  ])('for %s returns %s', (_description, expected, password) => {
    expect(isValidPassword(password)).toBe(expected);
  });
});

describe('extractCodeDigits', () => {
  it.each([
    ['012', '012'],
    [' 012 345\n', '012345'],
    ['Your code is 012345. It works for 10 minutes.', '012345'],
  ])('reduces %j to %j', (text, expected) => {
    expect(extractCodeDigits(text)).toBe(expected);
  });
});
