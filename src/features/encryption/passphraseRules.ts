import { countCodePoints } from '@/utils/codePoints';

export const MIN_PASSPHRASE_LENGTH = 8;

export function isPassphraseLongEnough(passphrase: string): boolean {
  return countCodePoints(passphrase.normalize('NFC')) >= MIN_PASSPHRASE_LENGTH;
}

export function arePassphrasesEqual(first: string, second: string): boolean {
  return first.normalize('NFC') === second.normalize('NFC');
}
