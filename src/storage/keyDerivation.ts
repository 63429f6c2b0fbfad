import type { CryptoProvider } from '@/types/crypto';

const ITERATION_COUNT = 210_000;
const SALT_BYTE_COUNT = 16;

export interface KdfParameters {
  salt: string;
  iterationCount: number;
}

export function createKdfParameters(crypto: CryptoProvider): KdfParameters {
  return { salt: crypto.createRandomBytes(SALT_BYTE_COUNT), iterationCount: ITERATION_COUNT };
}

/** Normalizes `secret` to NFC, because keyboards differ in how they compose accented letters. */
export function deriveKeyFromSecret(
  crypto: CryptoProvider,
  secret: string,
  { salt, iterationCount }: KdfParameters,
): Promise<string> {
  return crypto.deriveKey(secret.normalize('NFC'), salt, iterationCount);
}
