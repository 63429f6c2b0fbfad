import { deriveJournalKey } from '@/storage/journalKey';
import { webCrypto } from '@dev/preview/webCrypto';
import { nodeCrypto } from '@tests/support/nodeCrypto';

import { deviceCrypto } from '../deviceCrypto';

// The native modules cannot load in Node, which has the same API.
jest.mock('react-native-quick-crypto', () => ({
  ...jest.requireActual('node:crypto'),
  ...jest.requireActual('node:buffer'),
}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

function convertHexToBase64(hex: string) {
  return Buffer.from(hex, 'hex').toString('base64');
}

const ZERO_KEY = convertHexToBase64('00'.repeat(32));
const ZERO_NONCE = convertHexToBase64('00'.repeat(12));

// RFC 7914, section 11: the first 32 bytes of each output.
const PBKDF2_VECTORS = [
  ['passwd', 'salt', 1, '55ac046e56e3089fec1691c22544b605f94185216dde0465e68b9d57c20dacbc'],
  ['Password', 'NaCl', 80_000, '4ddcd8f60b98be21830cee5ef22701f9641a4418d04c0414aeff08876b34ab56'],
] as const;

// McGrew and Viega, The Galois/Counter Mode of Operation, test cases 13 and 14.
const GCM_VECTORS = [
  [0, '530f8afbc74536b9a963b4f1c4cb738b'],
  [16, 'cea7403d4d606b6e074ec5d3baf39d18d0d1c8a799996bf0265b98b5d48ab919'],
] as const;

// Computed with Python's hashlib and cryptography. Journals on phones depend on this format.
const JOURNAL_VECTOR = {
  passphrase: 'sueño ноќ 🌙',
  record: {
    salt: 'AAECAwQFBgcICQoLDA0ODw==',
    iterationCount: 210_000,
    keyCheck: 'v1:AAECAwQFBgcICQoL:41KFsxC3WBN4EZOztiri6tBFkf31Bx36Kcac+/ld8uw=',
  },
  storedValue: 'v1:DA0ODxAREhMUFRYX:8ti5uMYrr0QryNNTknwhjGhHWfY/KvCz0YatSkaG9q12O7osTupBwxjuyJM=',
  text: 'Вода in der Straße 🌊',
};

describe.each([
  ['phone', deviceCrypto],
  ['preview', webCrypto],
  ['test', nodeCrypto],
])('the %s adapter', (_name, crypto) => {
  it.each(PBKDF2_VECTORS)('derives the known key of %s', async (secret, salt, count, expected) => {
    const key = await crypto.deriveKey(secret, btoa(salt), count);

    expect(key).toBe(convertHexToBase64(expected));
  });

  it.each(GCM_VECTORS)('encrypts %i zero bytes to the known value', async (length, expected) => {
    const cipher = await crypto.createCipher(ZERO_KEY);

    const ciphertext = await cipher.encryptText('\0'.repeat(length), ZERO_NONCE);

    expect(ciphertext).toBe(convertHexToBase64(expected));
  });

  it.each(GCM_VECTORS)('decrypts the known value of %i zero bytes', async (length, ciphertext) => {
    const cipher = await crypto.createCipher(ZERO_KEY);

    const text = await cipher.decryptText(convertHexToBase64(ciphertext), ZERO_NONCE);

    expect(text).toBe('\0'.repeat(length));
  });

  it('rejects a wrong authentication tag', async () => {
    const cipher = await crypto.createCipher(ZERO_KEY);

    expect(await cipher.decryptText(convertHexToBase64('ff'.repeat(16)), ZERO_NONCE)).toBeNull();
  });

  it('keeps a leading byte order mark', async () => {
    const cipher = await crypto.createCipher(ZERO_KEY);

    const ciphertext = await cipher.encryptText('\uFEFFwater', ZERO_NONCE);

    expect(await cipher.decryptText(ciphertext, ZERO_NONCE)).toBe('\uFEFFwater');
  });

  it.each(['NFC', 'NFD'])('reads a stored value with its passphrase in %s', async (form) => {
    const { passphrase, record, storedValue, text } = JOURNAL_VECTOR;

    const key = await deriveJournalKey(crypto, passphrase.normalize(form), record);

    expect(await key?.codec.decode(storedValue)).toBe(text);
  });

  it('returns the requested number of random bytes', () => {
    expect(Buffer.from(crypto.createRandomBytes(12), 'base64')).toHaveLength(12);
  });
});
