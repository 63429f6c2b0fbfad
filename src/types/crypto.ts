// Keys, salts, nonces and ciphertexts are in base64. Texts are processed as UTF-8.

/** AES-256-GCM under one key. A ciphertext ends with its 16-byte authentication tag. */
export interface Cipher {
  encryptText(text: string, nonce: string): Promise<string>;
  /** Returns null if `ciphertext` fails authentication. */
  decryptText(ciphertext: string, nonce: string): Promise<string | null>;
}

export interface CryptoProvider {
  createUuid(): string;
  /** Returns the SHA-256 of the UTF-8 bytes of `text`, in lowercase hexadecimal. */
  hashSha256(text: string): Promise<string>;
  createRandomBytes(byteCount: number): string;
  /** Returns 32 bytes of PBKDF2-HMAC-SHA-256. */
  deriveKey(secret: string, salt: string, iterationCount: number): Promise<string>;
  createCipher(key: string): Promise<Cipher>;
}
