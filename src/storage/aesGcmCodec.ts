import type { CryptoProvider } from '@/types/crypto';
import type { FieldCodec } from '@/types/database';

import { FieldDecodeError } from './errors';

const NONCE_BYTE_COUNT = 12;

// In base64 the nonce has 16 characters, and the tag alone has 22 before its padding.
const STORED_VALUE_PATTERN = /^v1:([A-Za-z0-9+/]{16}):([A-Za-z0-9+/]{22,}={0,2})$/;

/** Stores each text as `v1:<nonce>:<ciphertext and tag>`, under a fresh random nonce. */
export async function createAesGcmCodec(crypto: CryptoProvider, key: string): Promise<FieldCodec> {
  const cipher = await crypto.createCipher(key);
  return {
    async encode(text) {
      const nonce = crypto.createRandomBytes(NONCE_BYTE_COUNT);
      return `v1:${nonce}:${await cipher.encryptText(text, nonce)}`;
    },
    async decode(storedValue) {
      const [, nonce, ciphertext] = STORED_VALUE_PATTERN.exec(storedValue) ?? [];
      const text = nonce && ciphertext ? await cipher.decryptText(ciphertext, nonce) : null;
      if (text === null) {
        throw new FieldDecodeError();
      }
      return text;
    },
  };
}
