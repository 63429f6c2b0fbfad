import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues, randomUUID } from 'expo-crypto';
import QuickCrypto from 'react-native-quick-crypto';

import type { CryptoProvider } from '@/types/crypto';

import { createCipherPrimitives } from './createCipherPrimitives';

export const deviceCrypto: CryptoProvider = {
  createUuid: randomUUID,
  hashSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  createRandomBytes: (byteCount) =>
    QuickCrypto.Buffer.from(getRandomValues(new Uint8Array(byteCount))).toString('base64'),
  ...createCipherPrimitives(QuickCrypto),
};
