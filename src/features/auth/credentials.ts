// The server applies the same rules. Checking them here puts the error beside its field.

import { countCodePoints } from '@/utils/codePoints';

export const CODE_LENGTH = 6;
export const PASSWORD_LENGTH = { min: 8, max: 128 };

const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;

export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

export function isValidEmail(email: string): boolean {
  return EMAIL_PATTERN.test(normalizeEmail(email));
}

/** Keyboards differ in how they encode an accented letter. Spaces and case are significant. */
export function normalizePassword(password: string): string {
  return password.normalize('NFC');
}

export function isValidPassword(password: string): boolean {
  const length = countCodePoints(normalizePassword(password));
  return length >= PASSWORD_LENGTH.min && length <= PASSWORD_LENGTH.max;
}

/** Returns the first `CODE_LENGTH` digits of typed or pasted `text`. */
export function extractCodeDigits(text: string): string {
  return text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
