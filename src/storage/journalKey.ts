import type { CryptoProvider } from '@/types/crypto';
import type { FieldCodec } from '@/types/database';

import { createAesGcmCodec } from './aesGcmCodec';
import { decodeOrNull } from './fieldCodec';
import { createKdfParameters, deriveKeyFromSecret, type KdfParameters } from './keyDerivation';

const KEY_CHECK_TEXT = 'umbral-key-check';

/** What the database stores about its key: enough to derive and recognize it. */
export interface KeyRecord extends KdfParameters {
  keyCheck: string;
}

export interface JournalKey {
  rawKey: string;
  codec: FieldCodec;
  record: KeyRecord;
}

export async function createJournalKey(
  crypto: CryptoProvider,
  passphrase: string,
): Promise<JournalKey> {
  const parameters = createKdfParameters(crypto);
  const rawKey = await deriveKeyFromSecret(crypto, passphrase, parameters);
  const codec = await createAesGcmCodec(crypto, rawKey);
  return { rawKey, codec, record: { ...parameters, keyCheck: await codec.encode(KEY_CHECK_TEXT) } };
}

/** Returns null if `passphrase` is not the one that `record` was created from. */
export async function deriveJournalKey(
  crypto: CryptoProvider,
  passphrase: string,
  record: KeyRecord,
): Promise<JournalKey | null> {
  return importJournalKey(crypto, await deriveKeyFromSecret(crypto, passphrase, record), record);
}

/** Returns null if `rawKey` does not decrypt the key check of `record`. */
export async function importJournalKey(
  crypto: CryptoProvider,
  rawKey: string,
  record: KeyRecord,
): Promise<JournalKey | null> {
  const codec = await createAesGcmCodec(crypto, rawKey);
  const isMatch = (await decodeOrNull(codec, record.keyCheck)) === KEY_CHECK_TEXT;
  return isMatch ? { rawKey, codec, record } : null;
}
