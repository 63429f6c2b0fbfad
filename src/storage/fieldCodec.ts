import type { FieldCodec } from '@/types/database';
import type { Stored } from '@/types/entities';

import { FieldDecodeError, JournalLockedError } from './errors';

export const identityCodec: FieldCodec = {
  encode: async (text) => text,
  decode: async (storedValue) => storedValue,
};

/** The codec of an encrypted journal until its passphrase has been entered. */
export const lockedCodec: FieldCodec = {
  encode: () => Promise.reject(new JournalLockedError()),
  decode: () => Promise.reject(new JournalLockedError()),
};

/** Decodes a row's texts. A corrupt row yields `emptyTexts`, so that it cannot fail a list. */
export async function decodeTexts<Texts>(
  decode: () => Promise<Texts>,
  emptyTexts: Texts,
): Promise<Stored<Texts>> {
  try {
    return { ...(await decode()), isUnreadable: false };
  } catch (error) {
    // SyntaxError comes from JSON.parse on a column that holds JSON.
    if (error instanceof FieldDecodeError || error instanceof SyntaxError) {
      return { ...emptyTexts, isUnreadable: true };
    }
    throw error;
  }
}
