import { createHash, randomUUID } from 'node:crypto';

import type { CryptoProvider } from '@/types/crypto';

export const nodeCrypto: CryptoProvider = {
  createUuid: () => randomUUID(),
  hashSha256: async (text) => createHash('sha256').update(text).digest('hex'),
};
