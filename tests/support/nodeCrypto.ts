import {
  createCipheriv,
  createDecipheriv,
  createHash,
  pbkdf2,
  randomBytes,
  randomUUID,
} from 'node:crypto';

import { createCipherPrimitives, type CryptoLibrary } from '@/device/createCipherPrimitives';
import type { CryptoProvider } from '@/types/crypto';

// react-native-quick-crypto declares a Buffer type of its own.
const library = { Buffer, pbkdf2, createCipheriv, createDecipheriv } as unknown as CryptoLibrary;

/** Runs the phone's cipher code on Node's crypto. */
export const nodeCrypto: CryptoProvider = {
  createUuid: () => randomUUID(),
  hashSha256: async (text) => createHash('sha256').update(text).digest('hex'),
  createRandomBytes: (byteCount) => randomBytes(byteCount).toString('base64'),
  ...createCipherPrimitives(library),
};
