import type { FieldCodec } from '@/types/database';
import type { Stored } from '@/types/entities';

import { FieldDecodeError, JournalLockedError } from './errors';

/**
 * What a rekey stores for a corrupt value. Every codec rejects it, so the row stays unreadable
 * and its ciphertext is never shown as text. U+FDD0 is a noncharacter, reserved for internal use.
 */
export const UNREADABLE_VALUE = '\uFDD0unreadable';

// On iOS, expo-sqlite truncates a bound string at U+0000, which pasted text can contain.
const NULL_CHARACTER_SUBSTITUTE = '\uFDD1';

export const identityCodec: FieldCodec = {
  encode: async (text) => text.replaceAll('\0', NULL_CHARACTER_SUBSTITUTE),
  async decode(storedValue) {
    if (storedValue === UNREADABLE_VALUE) {
      throw new FieldDecodeError();
    }
    return storedValue.replaceAll(NULL_CHARACTER_SUBSTITUTE, '\0');
  },
};

/** The codec of an encrypted journal until its passphrase has been entered. */
export const lockedCodec: FieldCodec = {
  encode: () => Promise.reject(new JournalLockedError()),
  decode: () => Promise.reject(new JournalLockedError()),
};

/** Returns null if `storedValue` is corrupt or was encoded under another key. */
export async function decodeOrNull(codec: FieldCodec, storedValue: string): Promise<string | null> {
  try {
    return await codec.decode(storedValue);
  } catch (error) {
    if (error instanceof FieldDecodeError) {
      return null;
    }
    throw error;
  }
}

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
