import type QuickCrypto from 'react-native-quick-crypto';

import type { Cipher, CryptoProvider } from '@/types/crypto';

const ALGORITHM = 'aes-256-gcm';
const KEY_BYTE_COUNT = 32;
const TAG_BYTE_COUNT = 16;

/** The part of Node's crypto API that react-native-quick-crypto implements and the app uses. */
export type CryptoLibrary = Pick<
  typeof QuickCrypto,
  'Buffer' | 'pbkdf2' | 'createCipheriv' | 'createDecipheriv'
>;

export function createCipherPrimitives(
  library: CryptoLibrary,
): Pick<CryptoProvider, 'deriveKey' | 'createCipher'> {
  return {
    deriveKey: (secret, salt, iterationCount) =>
      new Promise((resolve, reject) => {
        const saltBytes = library.Buffer.from(salt, 'base64');
        library.pbkdf2(secret, saltBytes, iterationCount, KEY_BYTE_COUNT, 'sha256', (error, key) =>
          key ? resolve(key.toString('base64')) : reject(error),
        );
      }),
    createCipher: async (key) => createCipher(library, key),
  };
}

function createCipher(
  { Buffer, createCipheriv, createDecipheriv }: CryptoLibrary,
  key: string,
): Cipher {
  const keyBytes = Buffer.from(key, 'base64');
  return {
    async encryptText(text, nonce) {
      const cipher = createCipheriv(ALGORITHM, keyBytes, Buffer.from(nonce, 'base64'));
      const chunks = [cipher.update(Buffer.from(text)), cipher.final(), cipher.getAuthTag()];
      return Buffer.concat(chunks).toString('base64');
    },
    async decryptText(ciphertext, nonce) {
      const bytes = Buffer.from(ciphertext, 'base64');
      const decipher = createDecipheriv(ALGORITHM, keyBytes, Buffer.from(nonce, 'base64'));
      decipher.setAuthTag(bytes.slice(-TAG_BYTE_COUNT));
      const textBytes = decipher.update(bytes.slice(0, -TAG_BYTE_COUNT));
      try {
        // In GCM this yields no bytes. It only verifies the tag.
        decipher.final();
      } catch {
        return null;
      }
      return textBytes.toString();
    },
  };
}
