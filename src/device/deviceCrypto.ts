import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import type { CryptoProvider } from '@/types/crypto';

export const deviceCrypto: CryptoProvider = {
  createUuid: randomUUID,
  hashSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
