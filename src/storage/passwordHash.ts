import type { CryptoProvider } from '@/types/crypto';

import { createKdfParameters, deriveKeyFromSecret, type KdfParameters } from './keyDerivation';

/** Lets the lock check the account password without the server. */
export interface PasswordRecord extends KdfParameters {
  hash: string;
}

export async function hashPassword(
  crypto: CryptoProvider,
  password: string,
): Promise<PasswordRecord> {
  const parameters = createKdfParameters(crypto);
  return { ...parameters, hash: await deriveKeyFromSecret(crypto, password, parameters) };
}

export async function verifyPassword(
  crypto: CryptoProvider,
  password: string,
  record: PasswordRecord | null,
): Promise<boolean> {
  return record !== null && (await deriveKeyFromSecret(crypto, password, record)) === record.hash;
}
