import type { Cipher, CryptoProvider } from '@/types/crypto';

const KEY_BIT_COUNT = 256;

const encoder = new TextEncoder();
// By default the decoder would drop a leading U+FEFF.
const decoder = new TextDecoder('utf-8', { ignoreBOM: true });

function encodeBase64(bytes: Uint8Array): string {
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

function decodeBase64(base64: string): Uint8Array<ArrayBuffer> {
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}

async function createCipher(key: string): Promise<Cipher> {
  const aesKey = await crypto.subtle.importKey('raw', decodeBase64(key), 'AES-GCM', false, [
    'encrypt',
    'decrypt',
  ]);
  return {
    async encryptText(text, nonce) {
      const algorithm = { name: 'AES-GCM', iv: decodeBase64(nonce) };
      const bytes = await crypto.subtle.encrypt(algorithm, aesKey, encoder.encode(text));
      return encodeBase64(new Uint8Array(bytes));
    },
    async decryptText(ciphertext, nonce) {
      const algorithm = { name: 'AES-GCM', iv: decodeBase64(nonce) };
      try {
        const bytes = await crypto.subtle.decrypt(algorithm, aesKey, decodeBase64(ciphertext));
        return decoder.decode(new Uint8Array(bytes));
      } catch {
        return null;
      }
    },
  };
}

export const webCrypto: CryptoProvider = {
  createUuid: () => crypto.randomUUID(),
  async hashSha256(text) {
    const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', encoder.encode(text)));
    return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
  },
  createRandomBytes: (byteCount) => encodeBase64(crypto.getRandomValues(new Uint8Array(byteCount))),
  async deriveKey(secret, salt, iterations) {
    const baseKey = await crypto.subtle.importKey('raw', encoder.encode(secret), 'PBKDF2', false, [
      'deriveBits',
    ]);
    const algorithm = { name: 'PBKDF2', hash: 'SHA-256', salt: decodeBase64(salt), iterations };
    const bytes = await crypto.subtle.deriveBits(algorithm, baseKey, KEY_BIT_COUNT);
    return encodeBase64(new Uint8Array(bytes));
  },
  createCipher,
};
